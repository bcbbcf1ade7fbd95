import { type JsxAST, parse, type XmlAST } from 'react-native-svg';

const NAMED_ENTITIES: Record<string, string> = { amp: '&', lt: '<', gt: '>', quot: '"', apos: "'" };

function decodeEntities(text: string): string {
  // The prefix 0 turns both `39` and `x27` into a literal that Number parses.
  return text.replace(/&(?:(\w+)|#(\w+));/g, (entity, name?: string, digits?: string) =>
    name ? (NAMED_ENTITIES[name] ?? entity) : String.fromCodePoint(Number(`0${digits}`)),
  );
}

function decodeTextNodes(element: XmlAST): XmlAST {
  const children = element.children.map((child) =>
    typeof child === 'string' ? decodeEntities(child) : decodeTextNodes(child),
  );
  return { ...element, children };
}

/** Returns null when `svgXml` is malformed. The library's parser alone would draw `A&amp;B` as written. */
export function parseSvgDocument(svgXml: string): JsxAST | null {
  try {
    return parse(svgXml, decodeTextNodes);
  } catch {
    return null;
  }
}
