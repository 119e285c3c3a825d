import { createRequire } from 'node:module';
import opentype from 'opentype.js';

const font = opentype.loadSync(
  createRequire(import.meta.url).resolve(
    '@expo-google-fonts/fira-sans/700Bold/FiraSans_700Bold.ttf',
  ),
);

export const widthOf = (text: string, size: number) => font.getAdvanceWidth(text, size);

interface Setting {
  x: number;
  y: number;
  size: number;
  fill: string;
  /** The share of the text that lies left of `x`. */
  anchor?: 0 | 0.5 | 1;
}

/** Text as an SVG outline, which looks the same whatever fonts a machine has. */
export function letters(text: string, { x, y, size, fill, anchor = 0 }: Setting): string {
  const outline = font.getPath(text, x - anchor * widthOf(text, size), y, size);
  return `<path fill="${fill}" d="${outline.toPathData(1)}"/>`;
}

export function wrap(text: string, size: number, width: number): string[] {
  const lines: string[] = [];
  for (const word of text.split(' ')) {
    const last = lines.at(-1);
    if (last && widthOf(`${last} ${word}`, size) <= width) lines.splice(-1, 1, `${last} ${word}`);
    else lines.push(word);
  }
  return lines;
}
