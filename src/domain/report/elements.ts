import VECTOR_SPRITES from '../../data/vectorSprites.json';
import { markup, type Markup } from './markup';

export type SpriteName = keyof typeof VECTOR_SPRITES;

export function renderSprite(name: SpriteName): Markup {
  return { source: VECTOR_SPRITES[name] };
}

export function renderHeading(title: string, sprite: SpriteName): Markup {
  return markup`<h2>${renderSprite(sprite)}${title}</h2>`;
}

export function renderNote(text: string | null): Markup | null {
  return text === null ? null : markup`<p class="note">${text}</p>`;
}

/** Returns a heading over `lineCount` ruled lines, for handwriting. */
export function renderRuledSection(title: string, sprite: SpriteName, lineCount: number): Markup {
  const lines = Array.from({ length: lineCount }, () => markup`<div class="rule"></div>`);
  return markup`<section>${renderHeading(title, sprite)}${lines}</section>`;
}
