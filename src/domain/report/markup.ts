import { escapeMarkup } from '../escapeMarkup';

/** HTML that is inserted as it is. Write the literal only for a string that holds no unescaped user text. */
export interface Markup {
  source: string;
}

type Content = Markup | readonly Markup[] | string | number | null;

function serializeContent(content: Content): string {
  if (content === null) {
    return '';
  }
  if (typeof content !== 'object') {
    return escapeMarkup(String(content));
  }
  return 'source' in content ? content.source : content.map(serializeContent).join('');
}

/** A template tag that escapes every interpolated string, so that users' text cannot become an element. */
export function markup(literals: TemplateStringsArray, ...contents: Content[]): Markup {
  return {
    source: literals.map((literal, index) => literal + serializeContent(contents[index] ?? null)).join(''),
  };
}
