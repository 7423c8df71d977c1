import type { Checklist } from '../domain/field/checklist';
import type { Sql } from './sql';
import { table } from './table';

const checklists = table<Checklist>('checklists', {
  id: 'value',
  craneLabel: 'value',
  items: 'json',
  startedAt: 'value',
  completedAt: 'value',
});

export const { find: findChecklist, save: saveChecklist, remove: removeChecklist } = checklists;

export const newestChecklists = (sql: Sql, limit: number) =>
  checklists.select(sql, 'ORDER BY startedAt DESC LIMIT ?', [limit]);
