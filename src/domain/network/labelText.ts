import { TEXT_STYLES } from '../../../constants/fonts';

export const LABEL_FONT_SIZE = TEXT_STYLES.small.fontSize;
export const LABEL_LINE_HEIGHT = 15;

/** A character with the marks, joined emoji and small kana that must not start a line. */
const CLUSTER_PATTERN = /.(?:[\p{M}ーァィゥェォッャュョぁぃぅぇぉっゃゅょ)、。]|\u200D.){0,2}/gsu;
const WORD_PATTERN = /[^ .:)_・-]+[ .:)_・-]*|[ .:)_・-]+/g;

/** Widths in ems, rounded up, of the body font, which is wider than the system fonts that can replace it. */
function getCharacterWidth(character: string): number {
  if (character.length > 1) {
    return 1.3;
  }
  if (character > '~' || 'MWmw@%&#'.includes(character)) {
    return 1;
  }
  if (" .,:;'!()fijlrtI".includes(character)) {
    return 0.5;
  }
  return character >= 'a' ? 0.7 : 0.86;
}

/** SVG cannot measure text before drawing it, so the layout uses this estimate. */
export function estimateTextWidth(text: string): number {
  let widthEm = 0;
  for (const character of text) {
    widthEm += getCharacterWidth(character);
  }
  return widthEm * LABEL_FONT_SIZE;
}

/** Joins `pieces` into lines. A line ends when it reaches `targetWidth` or the next piece would exceed `maxWidth`. */
function joinPieces(pieces: readonly string[], targetWidth: number, maxWidth: number): string[] {
  const lines: string[] = [];
  let line = '';
  for (const piece of pieces) {
    if (line && (estimateTextWidth(line) >= targetWidth || estimateTextWidth(line + piece) > maxWidth)) {
      lines.push(line);
      line = '';
    }
    line += piece;
  }
  return [...lines, line];
}

/** Splits a word that exceeds `maxWidth` into parts of similar width. */
function splitWord(word: string, maxWidth: number): string[] {
  const width = estimateTextWidth(word);
  return width <= maxWidth
    ? [word]
    : joinPieces(word.match(CLUSTER_PATTERN) ?? [], width / Math.ceil(width / maxWidth), maxWidth);
}

/** Wraps `name` to `maxWidth`, between words where possible. It drops no character, so distinct names stay distinct. */
export function wrapName(name: string, maxWidth: number): string[] {
  if (estimateTextWidth(name) <= maxWidth) {
    return [name];
  }
  const pieces = (name.match(WORD_PATTERN) ?? []).flatMap((word) => splitWord(word, maxWidth));
  return joinPieces(pieces, maxWidth, maxWidth);
}
