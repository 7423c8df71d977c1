import { keysOf } from '../../lists';
import type { Kind } from '../kind';
import * as betweenBooms from './betweenBooms';
import * as boomAngle from './boomAngle';
import * as chartChoice from './chartChoice';
import * as deductions from './deductions';
import * as ground from './ground';
import * as limits from './limits';
import * as loadWeight from './loadWeight';
import * as lookup from './lookup';
import * as netCapacity from './netCapacity';
import * as percent from './percent';
import * as reach from './reach';
import * as reeving from './reeving';
import * as slings from './slings';

/** A kind's name is its export's name, and is stored with each question: do not rename one. */
export const KINDS = {
  ...lookup,
  ...betweenBooms,
  ...chartChoice,
  ...limits,
  ...boomAngle,
  ...reach,
  ...netCapacity,
  ...deductions,
  ...reeving,
  ...percent,
  ...slings,
  ...loadWeight,
  ...ground,
} satisfies Record<string, Kind>;

export type KindName = keyof typeof KINDS;

// Sorted, because bundlers differ in how they order a module's exports.
export const KIND_NAMES = keysOf(KINDS).sort();
