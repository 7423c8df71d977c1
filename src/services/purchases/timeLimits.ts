/** For a call that needs nothing from the user. */
export const ANSWER_LIMIT_MS = 10_000;

/** For a purchase sheet or a sign-in prompt, where the user may be typing in a card. */
export const PROMPT_LIMIT_MS = 5 * 60_000;

export function withTimeLimit<T>(work: Promise<T>, limitMs = ANSWER_LIMIT_MS): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error(`No answer in ${limitMs} ms`)), limitMs);
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
