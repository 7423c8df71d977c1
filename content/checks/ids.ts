import type { IssuedIds } from '../build/ledger';

export function idProblems(items: { id: string }[], issued: IssuedIds): string[] {
  const ids = items.map((item) => item.id);
  return [
    ...ids.filter((id, at) => ids.indexOf(id) !== at).map((id) => `${id}: this id is used twice`),
    ...ids
      .filter((id) => issued[id] === 'retired')
      .map((id) => `${id}: this id is retired and phones may still hold it; take a new one`),
  ];
}
