import { useState } from 'react';
import { Modal, ScrollView } from 'react-native';
import { corner, space } from '../../theme/metrics';
import { themed } from '../../theme/themed';
import { Button, type ButtonProps } from './Button';
import { Stack } from './Layout';
import { Text } from './Text';

type Prompt = { title: string; message: string; confirmLabel: string; cancelLabel?: string };
type Props = Prompt & { destructive?: boolean; onConfirm(): void; onCancel(): void };

export function Confirmation(props: Props) {
  const { title, message, confirmLabel, cancelLabel = 'Cancel', destructive } = props;
  const styles = useStyles();
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={props.onCancel}>
      <ScrollView style={styles.scrim} contentContainerStyle={styles.center}>
        <Stack style={styles.dialog}>
          <Text variant="title" role="heading">
            {title}
          </Text>
          <Text tone="neutral" style={styles.message}>
            {message}
          </Text>
          <Button label={confirmLabel} destructive={destructive} onPress={props.onConfirm} />
          <Button label={cancelLabel} kind="outline" onPress={props.onCancel} />
        </Stack>
      </ScrollView>
    </Modal>
  );
}

/** A button that asks before it acts. */
export function AskingButton({ prompt, onPress, ...button }: ButtonProps & { prompt: Prompt }) {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button {...button} onPress={() => setAsking(true)} />
      {asking && (
        <Confirmation
          {...prompt}
          destructive={button.destructive}
          onCancel={() => setAsking(false)}
          onConfirm={() => {
            setAsking(false);
            onPress();
          }}
        />
      )}
    </>
  );
}

const useStyles = themed((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  center: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.xl },
  dialog: {
    width: '100%',
    maxWidth: 400,
    padding: space.xl,
    borderRadius: corner.dialog,
    backgroundColor: colors.card,
  },
  message: { marginBottom: space.sm },
}));
