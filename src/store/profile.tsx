import { useState, type PropsWithChildren } from 'react';
import { saveSetting, type SavedSettings } from '../services/savedSettings';
import { requiredContext } from './requiredContext';

type Profile = Pick<SavedSettings, 'disclaimerAccepted' | 'targetExams'>;

type ProfileStore = Profile & {
  /** Rejects, changing nothing, when the setting cannot be stored. */
  change<Name extends keyof Profile>(name: Name, value: SavedSettings[Name]): Promise<void>;
};

const [Context, useProfile] = requiredContext<ProfileStore>('Profile');
export { useProfile };

export function ProfileProvider({ saved, children }: PropsWithChildren<{ saved: Profile }>) {
  const [profile, setProfile] = useState(saved);
  const change: ProfileStore['change'] = async (name, value) => {
    await saveSetting(name, value);
    setProfile((current) => ({ ...current, [name]: value }));
  };
  return <Context value={{ ...profile, change }}>{children}</Context>;
}

/** The exam that practice starts on. */
export const useMainExam = () => useProfile().targetExams[0] ?? 'core';
