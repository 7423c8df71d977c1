export type Verdict = 'green' | 'yellow' | 'red';

/** A verdict with its words. */
export type Finding = { verdict: Verdict; title: string; detail?: string };
