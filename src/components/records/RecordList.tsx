import { useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { useLiveQuery, type Query } from '../../hooks/useQuery';
import { pageStyle } from '../frame/RevealingScroll';
import { Loading } from '../ui/Placeholder';

const FIRST_PAGE = 20;

type Props<Item> = {
  newest: Query<number, Item[]>;
  empty: ReactElement;
  renderItem(item: Item): ReactElement;
};

/** Reads only as far down as the user scrolls, so a long history opens as fast as a short one. */
export function RecordList<Item extends { id: string }>({
  newest,
  empty,
  renderItem,
}: Props<Item>) {
  const [limit, setLimit] = useState(FIRST_PAGE);
  const items = useLiveQuery(newest, limit);
  if (!items) return <Loading />;
  return (
    <FlatList
      data={items}
      renderItem={({ item }) => renderItem(item)}
      ListEmptyComponent={empty}
      initialNumToRender={7}
      windowSize={7}
      onEndReached={() => items.length === limit && setLimit(limit * 2)}
      onEndReachedThreshold={1}
      contentContainerStyle={pageStyle}
    />
  );
}
