import { renderToStaticMarkup } from 'react-dom/server';

import { HOOK_SHAPE } from '../parts/hookShape';
import { palette } from '../parts/palette';

const BLOCK = 'M-38,-23 A44 44 0 1 1 38,-23 L27,-4 Q24,1 18,1 H-18 Q-24,1 -27,-4Z';
// A hole rather than a blue stroke, so that the mark also works as a one-color icon.
const TICK = 'M-26,-43 -16.5,-52.5 -7,-43 17,-67 26.5,-57.5 -7,-24Z';

export type MarkOptions = {
  /** The height of block and hook as a share of the picture's. */
  share: number;
  ground: 'square' | 'tile' | 'none';
};

export const TILE: MarkOptions = { share: 0.76, ground: 'tile' };

export function renderMark({ share, ground }: MarkOptions): string {
  return renderToStaticMarkup(
    <svg xmlns="http://www.w3.org/2000/svg" width={200} height={200} viewBox="0 0 200 200">
      {ground !== 'none' && (
        <rect width={200} height={200} rx={ground === 'tile' ? 45 : 0} fill={palette.blue} />
      )}
      <g transform={`translate(100,100) scale(${share}) translate(0,-7)`} fill={palette.white}>
        {/* The falls run off the top edge; cut short, they read as the pins of a plug. */}
        <path d="M-31,-200 V-70 M31,-200 V-70" stroke={palette.white} strokeWidth={7} />
        <path d={`${BLOCK} ${TICK}`} fillRule="evenodd" />
        <path
          d={HOOK_SHAPE}
          transform="translate(0,-7) scale(1.3)"
          stroke={palette.white}
          strokeWidth={3.5}
        />
      </g>
    </svg>,
  );
}
