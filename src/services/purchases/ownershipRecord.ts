import type { SecureStorage } from '../secureStorage';
import type { Ownership } from './ownership';
import { withTimeLimit } from './timeLimits';

const PRO_TOKEN_KEY = 'purchases.proToken';
const TRIAL_START_KEY = 'purchases.trialStartedAt';

/** The device's own record of what the account owns, kept in secure storage. */
export function createOwnershipRecord(storage: SecureStorage) {
  let unsaved: Partial<Ownership> = {};
  let lastTurn: Promise<unknown> = Promise.resolve();

  function inTurn<T>(task: () => Promise<T>) {
    const turn = lastTurn.then(() => withTimeLimit(task()));
    lastTurn = turn.catch(() => {});
    return turn;
  }

  async function write({ proToken, trialStartedAt }: Partial<Ownership>) {
    if (proToken) await storage.set(PRO_TOKEN_KEY, proToken);
    if (proToken === null) await storage.remove(PRO_TOKEN_KEY);
    if (typeof trialStartedAt === 'number') await storage.set(TRIAL_START_KEY, `${trialStartedAt}`);
  }

  async function readTrialStart() {
    const text = await storage.get(TRIAL_START_KEY);
    return text === null ? null : Number(text);
  }

  async function fillIn(proven: Partial<Ownership>): Promise<Ownership> {
    const proToken =
      proven.proToken === undefined ? await storage.get(PRO_TOKEN_KEY) : proven.proToken;
    try {
      return { proToken, trialStartedAt: proven.trialStartedAt ?? (await readTrialStart()) };
    } catch (error) {
      // An unreadable trial must not keep Pro from someone who paid.
      if (proToken === null) throw error;
      return { proToken, trialStartedAt: null };
    }
  }

  return {
    /** Adds what the store proved. If the write fails it still counts, and is written next time. */
    update: (proven: Partial<Ownership>) =>
      inTurn(async () => {
        const changes = { ...unsaved, ...proven };
        const saved = await write(changes).then(
          () => true,
          () => false,
        );
        unsaved = saved ? {} : changes;
        return { ...(await fillIn(changes)), saved };
      }),

    /** For a trial that no store remembers, so a failed write rejects and starts nothing. */
    startTrial: (trialStartedAt: number) => inTurn(() => write({ trialStartedAt })),
  };
}
