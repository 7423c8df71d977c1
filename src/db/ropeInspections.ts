import type { RopeInspection } from '../domain/field/rope';
import type { Sql } from './sql';
import { table } from './table';

const inspections = table<RopeInspection>('rope_inspections', {
  id: 'value',
  ropeId: 'value',
  diameterIn: 'value',
  ropeType: 'value',
  brokenPerLay: 'value',
  brokenPerStrand: 'value',
  corrosion: 'value',
  kink: 'boolean',
  birdcage: 'boolean',
  diameterLossPct: 'value',
  otherDamage: 'json',
  result: 'value',
  triggeredCriteria: 'json',
  inspectedAt: 'value',
});

export const { find: findInspection, save: saveInspection, remove: removeInspection } = inspections;

export const newestInspections = (sql: Sql, limit: number) =>
  inspections.select(sql, 'ORDER BY inspectedAt DESC LIMIT ?', [limit]);
