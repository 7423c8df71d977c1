import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import Toast from 'react-native-toast-message';
import type { Task } from '../../db/database';
import type { Action } from '../../hooks/useAction';
import { useServices } from '../../store/services';
import { FormSubmitted } from '../form/TextField';
import { Screen } from '../frame/Screen';
import { AskingButton, Confirmation } from '../ui/Confirmation';

type Props = PropsWithChildren<{
  title: string;
  action: Action;
  actions?: ReactNode;
  footer?: ReactNode;
  unsaved?: boolean;
  /** Why a save was just refused. While set, every field shows its error. */
  refusal?: string;
  /** Null until the record has been saved. */
  remove: Task<unknown> | null;
}>;

/** A saved record's screen. It asks before deleting, and before leaving unsaved changes. */
export function RecordScreen(props: Props) {
  const { title, actions, footer, action, unsaved = false, refusal, remove, children } = props;
  const navigation = useNavigation();
  const { database } = useServices();
  const deleted = useRef(false);
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);

  usePreventRemove(unsaved, ({ data }) =>
    deleted.current ? navigation.dispatch(data.action) : setLeaving(data.action),
  );

  // On iOS, a dialog opened by a cancelled swipe back can freeze the app.
  useEffect(() => navigation.setOptions({ gestureEnabled: !unsaved }), [navigation, unsaved]);

  async function deleteRecord(task: Task<unknown>) {
    await database.write(task);
    deleted.current = true;
    Toast.show({ text1: 'Deleted' });
    navigation.goBack();
  }

  return (
    <Screen title={title} actions={actions} footer={footer} error={action.error ?? refusal}>
      <FormSubmitted value={refusal !== undefined}>{children}</FormSubmitted>
      {remove && (
        <AskingButton
          label="Delete"
          icon="remove"
          kind="plain"
          destructive
          prompt={{
            title: `Delete this ${title.toLowerCase()}?`,
            message: 'This cannot be undone.',
            confirmLabel: 'Delete',
          }}
          onPress={() => action.run(() => deleteRecord(remove))}
        />
      )}
      {leaving && (
        <Confirmation
          title="Leave without saving?"
          message="Your changes will be lost."
          confirmLabel="Discard changes"
          cancelLabel="Keep editing"
          destructive
          onCancel={() => setLeaving(null)}
          onConfirm={() => {
            setLeaving(null);
            navigation.dispatch(leaving);
          }}
        />
      )}
    </Screen>
  );
}
