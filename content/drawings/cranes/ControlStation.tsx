import { place, type Point } from '../parts/geometry';
import { palette } from '../parts/palette';
import { Tube } from '../parts/Tube';

function StandingOperator() {
  return (
    <>
      <path d="M47,-30 H59 V-5 H43 V-8 L49,-10Z" fill={palette.slate} />
      <rect x={46} y={-52} width={14} height={24} rx={4} fill={palette.orange} />
      <Tube d="M53,-46 45,-38 34,-42" width={4} color={palette.skin} outline={1.3} />
      <circle cx={52} cy={-58} r={6} fill={palette.skin} />
      <path d="M41,-60 H45 A7 7 0 0 1 59,-60Z" fill={palette.white} />
    </>
  );
}

/** A stand-up platform with its levers and guardrail, with `at` at its lower left corner. */
export function ControlStation({ at }: { at: Point }) {
  return (
    <g transform={place(at)} strokeWidth={1.5}>
      {[8, 17, 26].map((x) => (
        <g key={x}>
          <path d={`M${x},-26 l4,-16`} strokeWidth={2.2} />
          <circle cx={x + 4} cy={-42} r={2.6} fill={palette.ink} />
        </g>
      ))}
      <path d="M0,-5 V-28 H30 L35,-21 V-5Z" fill={palette.white} />
      {[8, 17, 26].map((cx) => (
        <circle key={cx} cx={cx} cy={-21} r={2.6} fill={palette.blueTint} strokeWidth={1} />
      ))}
      <Tube d="M69,-5 V-34 H56 M69,-20 H56" width={2} color={palette.steelLight} outline={1.2} />
      <StandingOperator />
      <rect y={-5} width={72} height={5} fill={palette.steelLight} />
    </g>
  );
}
