import { useState } from 'react';
import Toast from 'react-native-toast-message';
import type { Sql } from '../db/sql';
import { useServices } from '../store/services';
import { useAction } from './useAction';

/** Saves a form's content. While there is none, a save is refused with the form's problem. */
export function useFormSave<Content, Item>(
  content: Content | null,
  problem: string | undefined,
  store: (sql: Sql, item: Item) => Promise<unknown>,
) {
  const { database } = useServices();
  const action = useAction();
  const [refused, setRefused] = useState(false);
  if (refused && content) setRefused(false);

  function save(toItem: (content: Content) => Item, onSaved: (item: Item) => void) {
    if (!content) return setRefused(true);
    void action.run(async () => {
      const item = toItem(content);
      await database.write((sql) => store(sql, item));
      Toast.show({ text1: 'Saved' });
      onSaved(item);
    });
  }

  return { action, save, refuse: () => setRefused(true), refusal: refused ? problem : undefined };
}
