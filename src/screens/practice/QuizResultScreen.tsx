import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { PendingScreen } from '../../components/frame/PendingScreen';
import { Screen } from '../../components/frame/Screen';
import { Tallies } from '../../components/practice/Tallies';
import { AfterDoubleTap } from '../../components/ui/AfterDoubleTap';
import { Button } from '../../components/ui/Button';
import { Ring } from '../../components/ui/Ring';
import { Text } from '../../components/ui/Text';
import { VerdictBanner } from '../../components/ui/VerdictBanner';
import { findRun } from '../../db/sessions';
import { DOMAIN_NAMES, TOPIC_NAMES } from '../../domain/questions/names';
import {
  itemsToReview,
  percentOf,
  scoreFinding,
  tallyBy,
  type ReviewScope,
} from '../../domain/sessions/results';
import { sessionTitle } from '../../domain/sessions/session';
import { useQueryOnce } from '../../hooks/useQuery';

export function QuizResultScreen({ route }: StaticScreenProps<{ sessionId: string }>) {
  const { sessionId } = route.params;
  const navigation = useNavigation();
  const run = useQueryOnce(findRun, sessionId);
  if (!run?.session.finishedAt) return <PendingScreen title="Result" missing={run !== undefined} />;

  const { session, items } = run;
  const unanswered = items.filter((item) => item.answer === null).length;
  const openReview = (review: ReviewScope) => navigation.navigate('Quiz', { sessionId, review });
  return (
    <Screen
      title={sessionTitle(session)}
      actions={<Button label="Done" kind="plain" onPress={navigation.goBack} />}
      footer={
        itemsToReview(run, 'wrong').length > 0 && (
          <AfterDoubleTap>
            <Button label="Review wrong answers" onPress={() => openReview('wrong')} />
          </AfterDoubleTap>
        )
      }
    >
      <Ring percent={percentOf(session.score, session.count)} caption="Score" />
      <Text variant="title" centered>
        {session.score} of {session.count} correct
      </Text>
      {unanswered > 0 && (
        <Text tone="neutral" centered>
          {unanswered} not answered
        </Text>
      )}
      <VerdictBanner finding={scoreFinding(session)} />
      {session.kind === 'mock' && (
        <Tallies title="By domain" names={DOMAIN_NAMES} tallies={tallyBy(items, 'domain')} />
      )}
      <Tallies title="By topic" names={TOPIC_NAMES} tallies={tallyBy(items, 'topic')} />
      {itemsToReview(run, 'all').length > 0 && (
        <Button label="Review all answers" kind="outline" onPress={() => openReview('all')} />
      )}
    </Screen>
  );
}
