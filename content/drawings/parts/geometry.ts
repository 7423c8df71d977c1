export type Point = readonly [x: number, y: number];

/** Headings are in degrees, clockwise from the positive x axis, as in SVG's rotate(). */
export function step([x, y]: Point, degrees: number, length: number): Point {
  const radians = (degrees * Math.PI) / 180;
  return [x + length * Math.cos(radians), y + length * Math.sin(radians)];
}

export function heading(from: Point, to: Point): number {
  return (Math.atan2(to[1] - from[1], to[0] - from[0]) * 180) / Math.PI;
}

export function between(from: Point, to: Point, share: number): Point {
  return [from[0] + (to[0] - from[0]) * share, from[1] + (to[1] - from[1]) * share];
}

export function polyline(...points: Point[]): string {
  return `M${points.join(' ')}`;
}

export function polygon(...points: Point[]): string {
  return `${polyline(...points)}Z`;
}

export function place(at: Point, degrees = 0, scale = 1): string {
  const rotation = degrees === 0 ? '' : ` rotate(${degrees})`;
  return `translate(${at})${rotation}${scale === 1 ? '' : ` scale(${scale})`}`;
}

/** `count` evenly spaced values, with both ends included. */
export function spread(from: number, to: number, count: number): number[] {
  return Array.from({ length: count }, (_, index) => from + ((to - from) * index) / (count - 1));
}
