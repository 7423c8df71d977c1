import type { Crane } from './chart';

/** Where the boom tip stands, in feet from the ground under the axis of rotation. */
export function boomPosition({ boomFoot }: Crane, boomLengthFt: number, radiusFt: number) {
  const angle = Math.acos((radiusFt - boomFoot.aheadFt) / boomLengthFt);
  return {
    angleDeg: (angle * 180) / Math.PI,
    tipHeightFt: boomFoot.heightFt + boomLengthFt * Math.sin(angle),
  };
}
