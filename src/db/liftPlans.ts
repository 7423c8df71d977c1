import { withDecisionEnforced, type LiftPlan } from '../domain/plans/liftPlan';
import type { Sql } from './sql';
import { table } from './table';

const plans = table<LiftPlan>('lift_plans', {
  id: 'value',
  title: 'value',
  liftDate: 'value',
  chartId: 'value',
  craneType: 'value',
  configuration: 'value',
  support: 'value',
  boomLengthFt: 'value',
  radiusFt: 'value',
  rowRadiusFt: 'value',
  loadLb: 'value',
  hookBlockLb: 'value',
  riggingLb: 'value',
  jibLb: 'value',
  grossLb: 'value',
  netLb: 'value',
  percent: 'value',
  critical: 'boolean',
  windMph: 'value',
  sailAreaSqFt: 'value',
  decision: 'value',
  notes: 'value',
  createdAt: 'value',
  updatedAt: 'value',
});

export const { find: findPlan, remove: removePlan } = plans;

export const savePlan = (sql: Sql, plan: LiftPlan) => plans.save(sql, withDecisionEnforced(plan));

export const newestPlans = (sql: Sql, limit: number) =>
  plans.select(sql, 'ORDER BY createdAt DESC LIMIT ?', [limit]);
