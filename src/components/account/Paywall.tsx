import type { PropsWithChildren } from 'react';
import { FREE_ANSWERS_A_DAY } from '../../domain/access/dailyLimit';
import type { Feature } from '../../domain/access/locks';
import { useLifetimePrice, usePurchase } from '../../hooks/usePurchase';
import { useEntitlement, useLocked } from '../../store/entitlement';
import { Screen } from '../frame/Screen';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { PlanComparison } from './PlanComparison';
import { PurchaseButton } from './PurchaseButton';

const HEADLINES: Partial<Record<Feature, string>> = {
  unlimitedAnswers: `That’s today’s ${FREE_ANSWERS_A_DAY} free questions`,
  allChartVerdicts: 'Get a verdict on every chart',
  mockExams: 'Mock exams come with Pro',
  liftPlans: 'Lift plans come with Pro',
  windDerator: 'The wind derator comes with Pro',
  padCalculator: 'The pad calculator comes with Pro',
  ropeInspections: 'Rope inspections come with Pro',
  checklists: 'Checklists come with Pro',
  signalLessons: 'Learn every signal with Pro',
  riggingTables: 'See every table with Pro',
};

export function Paywall({ feature }: { feature?: Feature }) {
  const { entitlement } = useEntitlement();
  const purchase = usePurchase();
  const price = useLifetimePrice(purchase.busy);
  const trialOpen = entitlement.trialStartedAt === null;
  return (
    <Screen
      title="HookReady Pro"
      footer={
        <>
          {purchase.message && <Notice {...purchase.message} />}
          {trialOpen && <PurchaseButton action="startTrial" purchase={purchase} />}
          <PurchaseButton
            action="buyLifetime"
            purchase={purchase}
            price={price}
            kind={trialOpen ? 'outline' : 'main'}
          />
          <PurchaseButton action="restore" purchase={purchase} kind="plain" />
        </>
      }
    >
      <Text variant="title">{(feature && HEADLINES[feature]) ?? 'Pay once, keep it for good'}</Text>
      <PlanComparison price={price} trialOpen={trialOpen} />
    </Screen>
  );
}

/** The Paywall stands in for a locked screen, so a purchase leaves the user right there. */
export function ProOnly({ feature, children }: PropsWithChildren<{ feature: Feature }>) {
  return useLocked(feature) ? <Paywall feature={feature} /> : children;
}
