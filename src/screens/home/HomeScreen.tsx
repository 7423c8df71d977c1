import { useNavigation } from '@react-navigation/native';
import { Screen } from '../../components/frame/Screen';
import { ContinueCard } from '../../components/practice/SessionCards';
import { BrandMark } from '../../components/ui/BrandMark';
import { IconButton } from '../../components/ui/Button';
import { LinkCard } from '../../components/ui/LinkCard';
import { openSessions } from '../../db/sessions';
import { useLiveQuery } from '../../hooks/useQuery';
import { useStartSet } from '../../hooks/useStartSet';
import { StatusCard } from './StatusCard';

export function HomeScreen() {
  const { navigate } = useNavigation();
  const starter = useStartSet();
  const unfinished = useLiveQuery(openSessions, null);
  return (
    <Screen
      title="HookReady"
      inTabs
      leading={<BrandMark size={32} />}
      actions={<IconButton icon="settings" label="Settings" onPress={() => navigate('Settings')} />}
      error={starter.error}
    >
      <StatusCard starter={starter} />
      {unfinished?.map((session) => (
        <ContinueCard key={session.id} session={session} />
      ))}
      <LinkCard
        icon="practice"
        title="Practice"
        detail="Questions, chart drills, mock exams"
        onPress={() => navigate('Tabs', { screen: 'Practice' })}
      />
      <LinkCard
        icon="calculators"
        title="Calculators"
        detail="Load chart, lift plans, wind, pads"
        onPress={() => navigate('Tabs', { screen: 'Calculators' })}
      />
      <LinkCard
        icon="references"
        title="References"
        detail="Hand signals and rigging tables"
        onPress={() => navigate('References')}
      />
      <LinkCard
        icon="checklists"
        title="Checklists"
        detail="Pre-operation and wire rope"
        onPress={() => navigate('Inspections')}
      />
      <LinkCard
        icon="progress"
        title="Progress"
        detail="Accuracy, streak and weak topics"
        onPress={() => navigate('Tabs', { screen: 'Progress' })}
      />
    </Screen>
  );
}
