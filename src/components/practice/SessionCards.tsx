import { useNavigation } from '@react-navigation/native';
import { formatInstant } from '../../domain/calendar';
import { percentOf, scoreFinding } from '../../domain/sessions/results';
import { sessionTitle, type Session } from '../../domain/sessions/session';
import { LinkCard } from '../ui/LinkCard';
import { VerdictTag } from '../ui/Tag';
import { Countdown } from './Countdown';

export function ContinueCard({ session }: { session: Session }) {
  const navigation = useNavigation();
  return (
    <LinkCard
      icon="resume"
      title={`Continue: ${sessionTitle(session)}`}
      detail={`Started ${formatInstant(session.startedAt)}`}
      onPress={() => navigation.navigate('Quiz', { sessionId: session.id })}
    >
      {session.deadline !== null && <Countdown deadline={session.deadline} />}
    </LinkCard>
  );
}

export function ScoreCard({ session }: { session: Session }) {
  const navigation = useNavigation();
  const { id, score, count, startedAt } = session;
  return (
    <LinkCard
      title={sessionTitle(session)}
      detail={formatInstant(startedAt)}
      onPress={() => navigation.navigate('Result', { sessionId: id })}
    >
      <VerdictTag
        verdict={scoreFinding(session).verdict}
        title={`${score} of ${count} · ${percentOf(score, count)}%`}
      />
    </LinkCard>
  );
}
