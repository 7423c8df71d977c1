import { Callout, CenterOfGravity, Guide } from '../parts/Annotations';
import { Arrow } from '../parts/Arrows';
import { place, type Point } from '../parts/geometry';
import { Ground } from '../parts/Ground';
import { palette } from '../parts/palette';
import { Tube } from '../parts/Tube';

function Cable({ d }: { d: string }) {
  return (
    <>
      <Tube d={d} width={14} color={palette.steelLight} />
      <path
        d={d}
        stroke={palette.steel}
        strokeWidth={14}
        strokeDasharray="2 6"
        strokeLinecap="butt"
      />
    </>
  );
}

/** A U-bolt clip on two ropes, one above the other. */
function Clip({ at, saddle }: { at: Point; saddle: 'above' | 'below' }) {
  return (
    <g transform={place(at, saddle === 'above' ? 180 : 0)}>
      <Tube d="M0,-20 V43" width={7} color={palette.steelDark} />
      <path d="M-17,12 H-10 L-7,3 H7 L10,12 H17 V22 L12,29 H-12 L-17,22Z" fill={palette.orange} />
      <path d="M-10,29 H10 V39 H-10Z M-4,29 V39 M4,29 V39" fill={palette.steel} />
    </g>
  );
}

export function ClippedEye() {
  return (
    <>
      <Cable d="M410,158 H150 C120,158 104,190 70,190 C14,190 14,110 70,110 C104,110 120,142 150,142 H346" />
      <Tube
        d="M124,150 C104,160 94,178 70,178 C30,178 30,122 70,122 C94,122 104,140 124,150"
        width={5}
        color={palette.steelDark}
      />
      <Clip at={[160, 150]} saddle="below" />
      <Clip at={[236, 150]} saddle="below" />
      <Clip at={[312, 150]} saddle="above" />
      {[160, 236, 312].map((x, index) => (
        <Callout key={x} number={index + 1} at={[x, 76]} />
      ))}
    </>
  );
}

/** A cutaway socket reeved the wrong way round: the tail, not the live end, lines up with the pin. */
export function ReversedWedgeSocket() {
  return (
    <>
      <path
        d="M142,116 H222 L266,186 Q282,226 236,250 L194,260 V270 A26 26 0 0 1 142,270Z"
        fill={palette.steelDark}
      />
      <path d="M158,116 H208 L255,191 Q264,242 204,244 Q158,242 158,200Z" fill={palette.slate} />
      <Cable d="M168,36 V196 C168,248 264,240 240,186 L198,118 V-10" />
      <path d="M178,122 H189 L231,190 C248,228 178,234 178,196Z" fill={palette.orange} />
      <path
        d="M159,36 h18 v20 h-18Z m0,4 h18 m-18,4 h18 m-18,4 h18 m-18,4 h18"
        fill={palette.steelDark}
        strokeWidth={1.2}
      />
      <circle cx={168} cy={270} r={13} fill={palette.steelLight} />
      <Guide from={[168, 6]} to={[168, 294]} />
      <Arrow from={[230, 62]} to={[230, 12]} />
    </>
  );
}

export function SideLoadedShackle() {
  return (
    <>
      <path
        d="M70,262 H250 V282 H70Z M142,262 V190 Q160,182 178,190 V262Z"
        fill={palette.steelLight}
      />
      <path
        d="M102,208 H142 V230 H102Z M178,208 H214 V203 H222 V210 H244 Q252,219 244,228 H222 V235 H214 V230 H178Z"
        fill={palette.orange}
      />
      <circle cx={236} cy={219} r={3} fill={palette.panel} />
      <Tube
        d="M124,204 V182 C124,164 98,150 98,114 C98,34 222,34 222,114 C222,150 196,164 196,182 V204"
        width={22}
        color={palette.steel}
      />
      {[110, 182].map((x) => (
        <rect key={x} x={x} y={194} width={28} height={50} rx={9} fill={palette.steel} />
      ))}
      <Guide from={[160, 14]} to={[160, 184]} />
      <Cable d="M202,114 H410" />
      <rect x={290} y={101} width={38} height={26} rx={4} fill={palette.steelDark} />
      <Arrow from={[310, 78]} to={[380, 78]} />
    </>
  );
}

export function LopsidedLoad() {
  return (
    <>
      <Ground />
      <path d="M60,266 h26 v14 h-26Z M314,266 h26 v14 h-26Z" fill={palette.timber} />
      <path
        d="M40,266 V140 Q40,130 50,130 H160 Q170,130 170,140 V238 H360 V266Z"
        fill={palette.steelLight}
      />
      {[80, 142, 200, 270].map((x, index) => (
        <g key={x}>
          <Guide from={[x, 60]} to={[x, 124]} />
          <Callout number={index + 1} at={[x, 50]} />
        </g>
      ))}
      <CenterOfGravity at={[142, 210]} />
    </>
  );
}
