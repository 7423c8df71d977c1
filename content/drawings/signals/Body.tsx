import { Mirrored } from '../parts/Mirrored';
import { palette } from '../parts/palette';

// The body is centered on x = 0, with the hat's crown at y = 36 and the belt at y = 230.

export const SHIRT = 'M-13,107 -40,115 -40,160 -36,232 H36 L40,160  40,115 13,107Z';

export function Trousers() {
  return (
    <>
      <path
        d="M-37,232 Q-44,260 -43,290 L-40,350 H-7 L0,281 7,350 H40 L43,290 Q44,260 37,232Z"
        fill={palette.slate}
      />
      <path d="M0,240 V281 M-40,258 Q-27,255 -25,241 M40,258 Q27,255 25,241" strokeWidth={1.5} />
      <rect x={-38} y={228} width={76} height={11} rx={2} fill={palette.ink} />
      <rect x={-7} y={229} width={14} height={11} rx={2} fill={palette.steel} />
    </>
  );
}

function VestHalf() {
  const outline = 'M0,146 16,106.5 35,112 Q31,146 41,162 L39,224 Q39,229 34,229 H0Z';
  return (
    <>
      <path d={outline} fill={palette.orange} stroke="none" />
      <path
        d="M25,110 Q21,150 22,186"
        stroke={palette.steelLight}
        strokeWidth={8}
        strokeLinecap="butt"
      />
      <path d="M0,181 H40 V191 H0Z" fill={palette.steelLight} stroke="none" />
      <path d={outline} />
      <path d="M0,123 11,104 18,109 11,128Z" fill={palette.steel} strokeWidth={2} />
    </>
  );
}

export function Vest() {
  return (
    <>
      <path d="M-10,94 V108 L0,123 10,108 V94Z" fill={palette.skinShade} />
      <Mirrored>
        <VestHalf />
      </Mirrored>
    </>
  );
}

export function Head() {
  return (
    <>
      <path
        d="M-19,73 C-28,69 -27,86 -18,86 H18 C27,86 28,69 19,73Z"
        fill={palette.skinShade}
        strokeWidth={2}
      />
      <path d="M-20,60 V80 C-20,96 -9,105 0,105 C9,105 20,96 20,80 V60Z" fill={palette.skin} />
      <path
        d="M-20,73 H20 L17,81 Q10,85 4,82 L0,78 -4,82 Q-10,85 -17,81Z"
        fill={palette.slate}
        strokeWidth={1.5}
      />
      <path d="M-3,88 Q0,90 3,88 M-6,95 Q0,97 6,95" strokeWidth={1.5} />
      <g fill={palette.white}>
        <path d="M-25,62 C-25,30 25,30 25,62Z" />
        <path d="M-6,54 V38 Q0,34 6,38 V54" strokeWidth={2} />
        <path d="M-25,60 Q0,57 25,60 L30,65 Q31,68 26,68 Q0,65 -26,68 Q-31,68 -30,65Z" />
      </g>
    </>
  );
}
