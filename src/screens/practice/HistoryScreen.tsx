import { Screen } from '../../components/frame/Screen';
import { ScoreCard } from '../../components/practice/SessionCards';
import { RecordList } from '../../components/records/RecordList';
import { Placeholder } from '../../components/ui/Placeholder';
import { finishedSessions } from '../../db/sessions';

export function HistoryScreen() {
  return (
    <Screen title="Past results" fixed>
      <RecordList
        newest={finishedSessions}
        empty={
          <Placeholder
            icon="history"
            title="No results yet."
            detail="Finish a set, a drill or a mock exam to see it here."
          />
        }
        renderItem={(session) => <ScoreCard session={session} />}
      />
    </Screen>
  );
}
