import { useEffect, useEffectEvent, useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ExamChecks, NO_EXAM_CHOSEN } from '../../components/account/ExamChecks';
import { PlanComparison } from '../../components/account/PlanComparison';
import { PurchaseButton } from '../../components/account/PurchaseButton';
import { Frame } from '../../components/frame/Frame';
import { BrandMark } from '../../components/ui/BrandMark';
import { Button, IconButton } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Stack } from '../../components/ui/Layout';
import { Notice } from '../../components/ui/Notice';
import { Points } from '../../components/ui/Points';
import { Text } from '../../components/ui/Text';
import { DISCLAIMER_POINTS } from '../../domain/disclaimer';
import type { Exam } from '../../domain/questions/question';
import { useAction } from '../../hooks/useAction';
import { useLifetimePrice, usePurchase } from '../../hooks/usePurchase';
import { useEntitlement } from '../../store/entitlement';
import { useProfile } from '../../store/profile';
import { space } from '../../theme/metrics';

type StepProps = ComponentProps<typeof Frame> & {
  step: number;
  title: string;
  detail?: string;
  picture?: ReactNode;
};

function Step({ step, title, detail, picture, children, ...frame }: StepProps) {
  return (
    <Frame {...frame} page={step}>
      <Stack gap="sm" style={styles.intro}>
        {picture ?? (
          <Text variant="overline" tone="accent">
            Step {step} of 3
          </Text>
        )}
        <Text variant="display" role="heading" centered maxFontSizeMultiplier={1.5}>
          {title}
        </Text>
        {detail && (
          <Text tone="neutral" centered>
            {detail}
          </Text>
        )}
      </Stack>
      {children}
    </Frame>
  );
}

function Offer({ error, onBack, onDone }: { error?: string; onBack(): void; onDone(): void }) {
  const { state, trialStartedAt } = useEntitlement().entitlement;
  const purchase = usePurchase();
  const price = useLifetimePrice(purchase.busy);
  const trialOpen = trialStartedAt === null;

  const done = useEffectEvent(onDone);
  useEffect(() => {
    if (state !== 'free') done();
  }, [state]);

  const footer = (
    <>
      {purchase.message && <Notice {...purchase.message} />}
      <PurchaseButton action={trialOpen ? 'startTrial' : 'buyLifetime'} purchase={purchase} />
      <Button
        label={state === 'free' ? 'Continue free' : 'Continue'}
        kind="outline"
        onPress={onDone}
      />
    </>
  );
  return (
    <Step
      header={<IconButton icon="back" label="Back" onPress={onBack} />}
      step={3}
      title="Free or Pro"
      error={error}
      footer={footer}
    >
      <PlanComparison price={price} trialOpen={trialOpen} />
    </Step>
  );
}

export function FirstRunScreen() {
  const { disclaimerAccepted, change } = useProfile();
  const { run, error } = useAction();
  const [exams, setExams] = useState<Exam[]>(['core']);
  const [examsChosen, setExamsChosen] = useState(false);

  if (!disclaimerAccepted) {
    return (
      <Step
        step={1}
        picture={<BrandMark size={88} />}
        title="HookReady"
        detail="Study for your crane operator exams, and learn to check a lift."
        error={error}
        footer={
          <Button
            label="I understand and accept"
            onPress={() => run(() => change('disclaimerAccepted', true))}
          />
        }
      >
        <Card look="panel">
          <Text variant="heading">Before you start</Text>
          <Points icon="info" items={DISCLAIMER_POINTS} />
        </Card>
      </Step>
    );
  }

  if (examsChosen)
    return (
      <Offer
        error={error}
        onBack={() => setExamsChosen(false)}
        onDone={() => run(() => change('targetExams', exams))}
      />
    );

  const none = exams.length === 0;
  return (
    <Step
      step={2}
      title="Your exams"
      detail="Certification takes the core exam and at least one specialty. You can change these in Settings."
      error={none ? NO_EXAM_CHOSEN : undefined}
      footer={<Button label="Continue" disabled={none} onPress={() => setExamsChosen(true)} />}
    >
      <ExamChecks chosen={exams} onChange={setExams} />
    </Step>
  );
}

const styles = StyleSheet.create({
  intro: {
    flexGrow: 0.5,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingVertical: space.md,
  },
});
