import { useNavigation } from '@react-navigation/native';
import { answerFinding } from '../../domain/sessions/answers';
import type { Quiz } from '../../hooks/useQuiz';
import { ButtonPair } from '../frame/ButtonPair';
import { Button } from '../ui/Button';
import { VerdictBanner } from '../ui/VerdictBanner';

export function QuizFooter({ quiz, onOverview }: { quiz: Quiz; onOverview(): void }) {
  const { session, item, index, items, inExam } = quiz;
  const navigation = useNavigation();
  const last = index === items.length - 1;

  if (inExam || session.finishedAt !== null) {
    const end = inExam
      ? { label: 'Finish', go: onOverview }
      : { label: 'Done', go: navigation.goBack };
    return (
      <ButtonPair>
        <Button
          label="Previous"
          kind="outline"
          disabled={index === 0}
          onPress={() => quiz.goTo(index - 1)}
        />
        <Button label={last ? end.label : 'Next'} onPress={() => quiz.next() || end.go()} />
      </ButtonPair>
    );
  }

  // Submit and Next never share a spot, so a double tap on one cannot land on the other.
  const endless = session.kind === 'drill';
  const afterLast = endless ? quiz.addDrill : quiz.finish;
  return (
    <ButtonPair>
      {item.answer ? (
        <VerdictBanner finding={answerFinding(item)} />
      ) : (
        <Button label="Submit" onPress={quiz.submit} />
      )}
      <Button
        label={last && !endless ? 'See results' : 'Next'}
        disabled={!item.answer || quiz.storing}
        onPress={last ? afterLast : quiz.next}
      />
    </ButtonPair>
  );
}
