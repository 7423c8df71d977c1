export const toggled = <T>(items: readonly T[], item: T): T[] =>
  items.includes(item) ? items.filter((other) => other !== item) : [...items, item];

export const patchedAt = <T>(items: readonly T[], index: number, patch: Partial<T>): T[] =>
  items.map((item, at) => (at === index ? { ...item, ...patch } : item));

export const keysOf = <Key extends string>(record: Record<Key, unknown>) =>
  Object.keys(record) as Key[];
