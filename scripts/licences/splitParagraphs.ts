const RULE_OR_BLANK_LINE = /\n[\s*=-]*\n/;

/** Joins hard-wrapped lines, so that the text wraps at a phone's width, and drops lines that only draw a rule. */
export function splitParagraphs(text: string): string[] {
  return text
    .replace(/\r/g, '')
    .replace(/^\* (.*)\*$/gm, '$1')
    .split(RULE_OR_BLANK_LINE)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter((paragraph) => paragraph !== '');
}
