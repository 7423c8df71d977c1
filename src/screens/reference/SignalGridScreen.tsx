import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Screen } from '../../components/frame/Screen';
import { Drawing } from '../../components/reference/Drawing';
import { Button } from '../../components/ui/Button';
import { TapCard } from '../../components/ui/Card';
import { Columns } from '../../components/ui/Layout';
import { Disclaimer } from '../../components/ui/Notice';
import { Text } from '../../components/ui/Text';
import signals from '../../data/signals.json';
import { useLocked } from '../../store/entitlement';
import { space } from '../../theme/metrics';

export function SignalGridScreen() {
  const navigation = useNavigation();
  const icon = useLocked('signalLessons') ? 'lock' : undefined;
  return (
    <Screen
      title="Hand signals"
      footer={
        <Button label="Flashcards" icon={icon} onPress={() => navigation.navigate('Flashcards')} />
      }
    >
      <Columns>
        {signals.map(({ id, name }) => (
          <TapCard
            key={id}
            onPress={() => navigation.navigate('Signal', { id })}
            style={styles.card}
          >
            <Drawing id={id} captioned />
            <Text variant="strong" centered>
              {name}
            </Text>
          </TapCard>
        ))}
      </Columns>
      <Disclaimer />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: space.sm, padding: space.xs, paddingBottom: space.sm },
});
