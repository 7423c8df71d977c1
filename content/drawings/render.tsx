import type { ReactElement } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';

import { palette } from './parts/palette';

// Scale factors and colors match first so that they pass through whole.
const KEPT_OR_NUMBER = /(scale\([^)]*\)|#\w+)|\d+(?:\.\d+)?e-\d+|\d+\.\d+/g;

function roundCoordinates(markup: string): string {
  return markup.replace(
    KEPT_OR_NUMBER,
    (match, kept?: string) => kept ?? String(Number(Number(match).toFixed(1))),
  );
}

export function renderDrawing(element: ReactElement): string {
  return roundCoordinates(
    renderToStaticMarkup(
      <svg xmlns="http://www.w3.org/2000/svg" width={400} height={300} viewBox="0 0 400 300">
        <g
          fill="none"
          stroke={palette.ink}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          {element}
        </g>
      </svg>,
    ),
  );
}
