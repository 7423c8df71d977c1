import { useNavigation } from '@react-navigation/native';
import { useState, type ComponentType } from 'react';
import type { Feature } from '../../domain/access/locks';
import { useFormLock } from '../../hooks/useFormLock';
import { useQueryOnce, type Query } from '../../hooks/useQuery';
import { useServices } from '../../store/services';
import { Paywall } from '../account/Paywall';
import { PendingScreen } from '../frame/PendingScreen';
import { NEW_RECORD } from './NewRecordButton';

export type RecordFormProps<Item> = {
  /** The id to save under, which a new record keeps however often it is saved. */
  id: string;
  saved: Item | null;
  onSaved(item: Item, options?: { stillEditing: boolean }): void;
};

type Props<Item> = {
  title: string;
  id: string;
  feature: Feature;
  find: Query<string, Item | null>;
  isEditable?(item: Item): boolean;
  Form: ComponentType<RecordFormProps<Item>>;
  ReadOnly: ComponentType<{ saved: Item }>;
};

/** Opens a record in its form. Without Pro, a saved one can be read and a new one is locked. */
export function OpenRecord<Item>(props: Props<Item>) {
  const { title, feature, find, isEditable, Form, ReadOnly } = props;
  const navigation = useNavigation<{ setParams(params: { id: string }): void }>();
  const { newId } = useServices();
  const [isNew] = useState(props.id === NEW_RECORD);
  const [id] = useState(() => (isNew ? newId() : props.id));
  const found = useQueryOnce(find, id);
  const [lastSaved, setLastSaved] = useState<Item | null>(null);
  const { locked, release } = useFormLock(feature);

  const saved = lastSaved ?? found ?? null;
  if (!saved && !isNew) return <PendingScreen title={title} missing={found === null} />;
  if (saved && (locked || isEditable?.(saved) === false)) return <ReadOnly saved={saved} />;
  if (locked) return <Paywall feature={feature} />;
  return (
    <Form
      id={id}
      saved={saved}
      onSaved={(item, options) => {
        setLastSaved(item);
        if (!options?.stillEditing) release();
        if (props.id !== id) navigation.setParams({ id });
      }}
    />
  );
}
