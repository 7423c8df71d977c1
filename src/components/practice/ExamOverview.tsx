import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { hasUsableDraft } from '../../domain/sessions/answers';
import type { Quiz } from '../../hooks/useQuiz';
import { corner, target } from '../../theme/metrics';
import { PINNED_TEXT_SCALE, themed } from '../../theme/themed';
import { Screen } from '../frame/Screen';
import { AskingButton } from '../ui/Confirmation';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';

type Props = { quiz: Quiz; countdown: ReactNode; onClose(): void };

export function ExamOverview({ quiz, countdown, onClose }: Props) {
  const styles = useStyles();
  const navigation = useNavigation();
  // The phone's Back closes the overview. Only the result may take the exam's place.
  usePreventRemove(true, ({ data: { action } }) =>
    action.type === 'REPLACE' ? navigation.dispatch(action) : onClose(),
  );

  const { items } = quiz;
  const answered = items.filter(hasUsableDraft);
  const flagged = items.filter((item) => item.flagged).length;
  const standing = `${answered.length} answered, ${items.length - answered.length} unanswered, ${flagged} flagged.`;
  const prompt = {
    title: 'Submit the exam?',
    message: `${standing} Unanswered questions count as wrong.`,
    confirmLabel: 'Submit',
    cancelLabel: 'Keep working',
  };
  return (
    <Screen
      title="Overview"
      onBack={onClose}
      actions={countdown}
      error={quiz.action.error}
      footer={<AskingButton label="Submit exam" prompt={prompt} onPress={quiz.finish} />}
    >
      <Text tone="neutral">{standing}</Text>
      <Row wrap>
        {items.map((item, index) => {
          const done = answered.includes(item);
          return (
            <Tap
              key={item.questionId}
              aria-label={`Question ${index + 1}, ${done ? 'answered' : 'unanswered'}${item.flagged ? ', flagged' : ''}`}
              style={[styles.number, done && styles.done]}
              onPress={() => {
                quiz.goTo(index);
                onClose();
              }}
            >
              <Text
                variant="strong"
                tone={done ? 'accent' : 'neutral'}
                onSolid
                maxFontSizeMultiplier={PINNED_TEXT_SCALE}
              >
                {index + 1}
              </Text>
              {item.flagged && (
                <View style={styles.flag}>
                  <Icon name="flag" size={14} filled />
                </View>
              )}
            </Tap>
          );
        })}
      </Row>
    </Screen>
  );
}

const useStyles = themed((colors) => ({
  number: {
    width: target.least + 3,
    height: target.least + 3,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.chip,
    backgroundColor: colors.neutral.solid,
  },
  done: { backgroundColor: colors.accent.solid },
  flag: {
    position: 'absolute',
    top: -5,
    right: -5,
    padding: 3,
    borderWidth: 1,
    borderColor: colors.accent.ink,
    borderRadius: corner.round,
    backgroundColor: colors.card,
  },
}));
