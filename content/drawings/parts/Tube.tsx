type TubeProps = {
  d: string;
  width: number;
  color: string;
  outline?: number;
  cap?: 'round' | 'butt';
};

/** An outlined band along a path: a finger, a rope, a bar. */
export function Tube({ d, width, color, outline = 2, cap }: TubeProps) {
  return (
    <>
      <path d={d} strokeWidth={width + 2 * outline} strokeLinecap={cap} />
      <path d={d} strokeWidth={width} stroke={color} strokeLinecap={cap} />
    </>
  );
}
