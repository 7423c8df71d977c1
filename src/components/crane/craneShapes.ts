import type { CraneType } from '../../domain/lift/chart';

/** SVG paths in feet: x runs from the axis of rotation toward the load, y up from the ground. */
export type CraneShape = {
  boom: 'telescopic' | 'lattice';
  steel: string;
  paint: string;
  glass: string;
  wheels: { at: number[]; radius: number };
  track?: string;
  outriggersAt: number[];
  /** The gantry top that pendants run from, or the foot of the lift cylinder. */
  boomSupport: { x: number; y: number };
};

export const CRANE_SHAPES: Record<CraneType, CraneShape> = {
  TLL: {
    boom: 'telescopic',
    steel: 'M-12.5 3.4H12.5V6.2H-12.5Z M-13.5 6.7H-9V10.4H-12.5L-13.5 9.2Z',
    paint: 'M-9 6.7H7V9L5.6 12H1V9.4H-1L-3 11.4L-5 9.8H-9Z',
    glass: 'M1.8 9H6.1L5.1 11.3H1.8Z',
    wheels: { at: [-6.5, 6.5], radius: 2.8 },
    outriggersAt: [-11.6, 11.6],
    boomSupport: { x: 3, y: 7.5 },
  },
  TSS: {
    boom: 'telescopic',
    steel: 'M-15 2.6H20V4H-15Z M3 4.2H20.5V5H3.6V7.5H3Z',
    paint: 'M-15 4H-4.5V9.8H-9L-10.4 7.2L-15 6.6Z M-2.8 4H1.6V7.4L-0.6 11.4H-2.8Z',
    glass: 'M-9.4 7.2H-5.4V9.1H-8.4Z',
    wheels: { at: [-11.8, 11, 15.3], radius: 1.9 },
    outriggersAt: [-3.2, 19.2],
    boomSupport: { x: 1.2, y: 6.5 },
  },
  LBC: {
    boom: 'lattice',
    steel: 'M-3 4H3V4.8H-3Z M-16 4.8H-11V12H-16Z',
    paint: 'M-11 4.8H6V8L4.8 11.4H-0.5V10H-11Z',
    glass: 'M0.4 7.8H5.1L4.2 10.6H0.4Z',
    wheels: { at: [-9, 9], radius: 2 },
    track: 'M-9 0H9V4H-9Z M-6.5 1.5V2.5H6.5V1.5Z',
    outriggersAt: [],
    boomSupport: { x: -12, y: 22 },
  },
  LBT: {
    boom: 'lattice',
    steel: 'M-23 2.8H10V5H-23Z M-3 5H3V5.7H-3Z M-13 5.7H-9.5V10H-13Z',
    paint: 'M-23 5H-17V9.4H-21.8L-23 7Z M-9.5 5.7H5V8.8L4 12H-0.8V10.8H-9.5Z',
    glass: 'M-22.1 7H-17.8V8.7H-21.3Z M0 8.6H4.2L3.4 11.2H0Z',
    wheels: { at: [-16.5, -12, 1, 5.5], radius: 2 },
    outriggersAt: [-7, 9.2],
    boomSupport: { x: -10, y: 20 },
  },
};
