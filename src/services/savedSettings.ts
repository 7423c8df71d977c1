import AsyncStorage from '@react-native-async-storage/async-storage';
import { FREE_ENTITLEMENT, type Entitlement } from '../domain/access/entitlement';
import { isDay, type Day } from '../domain/calendar';
import { keysOf } from '../domain/lists';
import { EXAMS, type Exam } from '../domain/questions/question';

export type SavedSettings = {
  disclaimerAccepted: boolean;
  /** Empty until onboarding ends. */
  targetExams: Exam[];
  latestDateSeen: Day | null;
  entitlement: Entitlement;
};

type Name = keyof SavedSettings;

const isTime = (value: unknown) => value === null || typeof value === 'number';

function isEntitlement(value: unknown): value is Entitlement {
  const { state, trialStartedAt, trialEndsAt, verifiedAt } = (value ?? {}) as Partial<Entitlement>;
  const knownState = state === 'free' || state === 'trial' || state === 'pro';
  return (
    knownState && [trialStartedAt, trialEndsAt].every(isTime) && typeof verifiedAt === 'number'
  );
}

// Each setting has its own key and its own default, so that a damaged one costs no other.
const READERS: { [Key in Name]: (stored: unknown) => SavedSettings[Key] } = {
  disclaimerAccepted: (stored) => stored === true,
  targetExams: (stored) => EXAMS.filter((exam) => Array.isArray(stored) && stored.includes(exam)),
  latestDateSeen: (stored) => (isDay(stored) ? stored : null),
  entitlement: (stored) => (isEntitlement(stored) ? stored : FREE_ENTITLEMENT),
};

const keyFor = (name: Name) => `hookready.${name}`;

async function loadSetting(name: Name) {
  const text = await AsyncStorage.getItem(keyFor(name));
  try {
    return READERS[name](JSON.parse(text ?? 'null'));
  } catch {
    return READERS[name](null);
  }
}

export async function loadSettings(): Promise<SavedSettings> {
  const entries = keysOf(READERS).map(async (name) => [name, await loadSetting(name)]);
  return Object.fromEntries(await Promise.all(entries)) as SavedSettings;
}

export const saveSetting = <Key extends Name>(name: Key, value: SavedSettings[Key]) =>
  AsyncStorage.setItem(keyFor(name), JSON.stringify(value));
