/** A JSON array with one item a line: small to ship, and a change shows as a short diff. */
export const jsonLines = (items: unknown[]) =>
  `[\n${items.map((item) => JSON.stringify(item)).join(',\n')}\n]`;
