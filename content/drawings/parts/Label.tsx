import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { parse } from 'opentype.js';

import type { Point } from './geometry';
import { palette } from './palette';

const FONT_FILE = join(__dirname, '../../../assets/fonts/Inter-Bold.ttf');
const CAP_HEIGHT = 0.73;
const font = parse(new Uint8Array(readFileSync(FONT_FILE)).buffer);

type LabelProps = { text: string; at: Point; size: number; color?: string };

/** Centered text as outlines, since the phones' SVG decoders cannot load the app's font. */
export function Label({ text, at: [x, y], size, color = palette.blue }: LabelProps) {
  const left = x - font.getAdvanceWidth(text, size) / 2;
  const outline = font.getPath(text, left, y + (size * CAP_HEIGHT) / 2, size);
  return <path d={outline.toPathData(1)} fill={color} stroke="none" />;
}
