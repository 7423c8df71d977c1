import { useNavigation } from '@react-navigation/native';
import { useContext, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { calculatorLiftOf, slipBehind } from '../../domain/questions/grading';
import type { AskedItem } from '../../domain/sessions/session';
import { space } from '../../theme/metrics';
import { KeepInSight } from '../frame/RevealingScroll';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { Points } from '../ui/Points';
import { Text } from '../ui/Text';

const unitsKeptWithFigures = (step: string) => step.replace(/(\d) (lb|ft)/g, '$1\u00A0$2');

export function Feedback({ item, scrollTo }: { item: AskedItem; scrollTo: boolean }) {
  const { question, answer } = item;
  const navigation = useNavigation();
  const slip = answer && !answer.correct ? slipBehind(question, answer) : undefined;
  const lift = calculatorLiftOf(question);

  const view = useRef<View>(null);
  const keepInSight = useContext(KeepInSight);
  useEffect(() => {
    if (scrollTo) keepInSight(view.current);
    return () => keepInSight(null);
  }, [keepInSight, scrollTo]);

  return (
    <View ref={view} collapsable={false} style={styles.feedback}>
      {slip && <Notice tone="red" text={slip.message} />}
      <Card look="tinted">
        <Text variant="overline" tone="accent" role="heading" aria-level={2}>
          {question.working ? 'Worked solution' : 'Explanation'}
        </Text>
        {question.working && <Points items={question.working.steps.map(unitsKeptWithFigures)} />}
        <Text>{question.explanation}</Text>
        <Text variant="small" tone="neutral">
          {question.source}
        </Text>
        {lift && (
          <Button
            label="Open in calculator"
            icon="calculators"
            kind="outline"
            onPress={() =>
              navigation.navigate('Calculator', { ...lift, loadLb: lift.loadLb ?? '' })
            }
          />
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({ feedback: { gap: space.md } });
