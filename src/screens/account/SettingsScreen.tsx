import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import Toast from 'react-native-toast-message';
import appConfig from '../../../app.json';
import { ExamChecks, NO_EXAM_CHOSEN } from '../../components/account/ExamChecks';
import { PurchaseButton } from '../../components/account/PurchaseButton';
import { Screen } from '../../components/frame/Screen';
import { Card, Section } from '../../components/ui/Card';
import { AskingButton } from '../../components/ui/Confirmation';
import { LinkCard } from '../../components/ui/LinkCard';
import { Notice } from '../../components/ui/Notice';
import { Points } from '../../components/ui/Points';
import { Text } from '../../components/ui/Text';
import { resetProgress } from '../../db/progress';
import { DISCLAIMER_POINTS } from '../../domain/disclaimer';
import type { Exam } from '../../domain/questions/question';
import { useAction } from '../../hooks/useAction';
import { usePlanStatus } from '../../hooks/usePlanStatus';
import { usePurchase } from '../../hooks/usePurchase';
import { useProfile } from '../../store/profile';
import { useServices } from '../../store/services';

const RESET_PROMPT = {
  title: 'Reset progress?',
  message:
    'This erases your answers, results and streak. Bookmarks, lift plans, inspections, checklists and purchases stay.',
  confirmLabel: 'Reset',
};

export function SettingsScreen() {
  const navigation = useNavigation();
  const { database } = useServices();
  const { targetExams, change } = useProfile();
  const purchase = usePurchase();
  const status = usePlanStatus();
  const { run, error } = useAction();
  const [noneChosen, setNoneChosen] = useState(false);

  function chooseExams(exams: Exam[]) {
    setNoneChosen(exams.length === 0);
    if (exams.length > 0) void run(() => change('targetExams', exams));
  }

  async function reset() {
    await database.write(resetProgress);
    Toast.show({ text1: 'Progress reset' });
  }

  return (
    <Screen title="Settings" error={error ?? (noneChosen ? NO_EXAM_CHOSEN : undefined)}>
      <LinkCard
        icon="pro"
        title="Your plan"
        detail={status}
        onPress={() => navigation.navigate('Upgrade')}
      />
      <PurchaseButton action="restore" purchase={purchase} kind="outline" />
      {purchase.message && <Notice {...purchase.message} />}
      <Section title="Target exams">
        <ExamChecks chosen={targetExams} onChange={chooseExams} />
      </Section>
      <Section title="Disclaimer">
        <Card look="panel">
          <Points icon="info" items={DISCLAIMER_POINTS} />
        </Card>
      </Section>
      <Section title="Your data">
        <Text tone="neutral">
          HookReady collects nothing. Your records stay on this device and are left out of its cloud
          backups, so removing the app removes them.
        </Text>
        <AskingButton
          label="Reset progress"
          kind="outline"
          destructive
          prompt={RESET_PROMPT}
          onPress={() => run(reset)}
        />
      </Section>
      <Text variant="small" tone="neutral" centered>
        HookReady {appConfig.expo.version}
      </Text>
    </Screen>
  );
}
