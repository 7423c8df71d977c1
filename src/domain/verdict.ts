export type Verdict = 'green' | 'yellow' | 'red';

/** A verdict with its words. */
export type Finding = { verdict: Verdict; title: string; detail?: string };

export const CHECK_FIELDS = 'No verdict: check the fields';

const SEVERITY: Record<Verdict, number> = { green: 0, yellow: 1, red: 2 };

export const worstOf = (first: Finding, second?: Finding | null) =>
  second && SEVERITY[second.verdict] > SEVERITY[first.verdict] ? second : first;
