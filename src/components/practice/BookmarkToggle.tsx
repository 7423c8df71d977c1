import { useState } from 'react';
import { setBookmarked } from '../../db/bookmarks';
import { toggled } from '../../domain/lists';
import type { Action } from '../../hooks/useAction';
import { useServices } from '../../store/services';
import { IconButton } from '../ui/Button';

type Props = { questionId: string; initialBookmarks: string[]; action: Action };

export function BookmarkToggle({ questionId, initialBookmarks, action }: Props) {
  const { database } = useServices();
  const [bookmarks, setBookmarks] = useState(initialBookmarks);
  const on = bookmarks.includes(questionId);

  async function toggle() {
    await database.write((sql) => setBookmarked(sql, questionId, !on));
    setBookmarks(toggled(bookmarks, questionId));
  }

  return (
    <IconButton icon="bookmark" label="Bookmark" on={on} onPress={() => action.watch(toggle())} />
  );
}
