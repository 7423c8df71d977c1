export type Verdict = 'green' | 'yellow' | 'red';
