import { z } from 'zod';

export const LEDGER_PATH = 'content/ids.json';

const idsSchema = z.record(z.string(), z.enum(['active', 'retired']));
const ledgerSchema = z.strictObject({ charts: idsSchema, questions: idsSchema });

export type IssuedIds = z.infer<typeof idsSchema>;
export type Ledger = z.infer<typeof ledgerSchema>;

export const parseLedger = (text: string | undefined): Ledger =>
  text === undefined ? { charts: {}, questions: {} } : ledgerSchema.parse(JSON.parse(text));

/** An id that leaves the content is retired, and stays retired even if it comes back. */
export function recordIds(before: IssuedIds, items: { id: string }[]): IssuedIds {
  const present = new Set(items.map((item) => item.id));
  const issued = [...new Set([...Object.keys(before), ...present])].sort();
  return Object.fromEntries(
    issued.map((id) => [id, present.has(id) && before[id] !== 'retired' ? 'active' : 'retired']),
  );
}
