import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { Row } from '../../components/ui/Layout';
import { Tap } from '../../components/ui/Tap';
import { Text } from '../../components/ui/Text';
import { FREE_ANSWERS_A_DAY } from '../../domain/access/dailyLimit';
import { questionsMatching } from '../../domain/sessions/selection';
import { usePlanStatus } from '../../hooks/usePlanStatus';
import type { Starter } from '../../hooks/useStartSet';
import { useEntitlement } from '../../store/entitlement';
import { useMainExam } from '../../store/profile';
import { target } from '../../theme/metrics';
import { PINNED_TEXT_SCALE } from '../../theme/themed';

const ON_BLUE = { tone: 'accent', onSolid: true } as const;

export function StatusCard({ starter: { answersLeft, startSet } }: { starter: Starter }) {
  const navigation = useNavigation();
  const exam = useMainExam();
  const status = usePlanStatus();
  const { state } = useEntitlement().entitlement;
  const unlimited = answersLeft === Infinity;
  return (
    <Card look="solid">
      <Row>
        <View accessible style={styles.words}>
          <Text {...ON_BLUE} variant="overline">
            {status}
          </Text>
          <Text {...ON_BLUE} variant="display" maxFontSizeMultiplier={1.1}>
            {unlimited ? 'Unlimited' : `${answersLeft ?? '–'} of ${FREE_ANSWERS_A_DAY}`}
          </Text>
          <Text {...ON_BLUE}>
            {unlimited ? 'questions and tools' : 'free questions left today'}
          </Text>
        </View>
        {state !== 'pro' && (
          <Tap onPress={() => navigation.navigate('Upgrade')} style={styles.upgrade}>
            <Text {...ON_BLUE} variant="strong" maxFontSizeMultiplier={PINNED_TEXT_SCALE}>
              Get Pro
            </Text>
            <Icon {...ON_BLUE} name="forward" size={18} />
          </Tap>
        )}
      </Row>
      <Button
        label="Start practice"
        kind="outline"

        onPress={() =>
          startSet({ kind: 'practice', exam, pool: (bank) => questionsMatching(bank, [exam]) })
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, gap: 2 },
  upgrade: { flexDirection: 'row', alignItems: 'center', minHeight: target.least },
});
