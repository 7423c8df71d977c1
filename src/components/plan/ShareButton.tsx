import { useState } from 'react';
import type { View } from 'react-native';
import type { PlanContent } from '../../domain/plans/liftPlan';
import type { Action } from '../../hooks/useAction';
import { captureView } from '../../services/captureView';
import { useServices } from '../../store/services';
import { Button } from '../ui/Button';
import { SummaryPage } from './SummaryPage';

const SHARE_FAILED = 'Could not share the summary. Try again.';

type Props = { plan: PlanContent | null; action: Action; onIncomplete?(): void };

export function ShareButton({ plan, action, onIncomplete }: Props) {
  const { sharing } = useServices();
  const [beingShared, setBeingShared] = useState<PlanContent | null>(null);

  const share = (page: View) =>
    action.run(
      () =>
        captureView(page)
          .then((png) => sharing.share(png, `lift-plan-${beingShared?.liftDate}.png`))
          .finally(() => setBeingShared(null)),
      SHARE_FAILED,
    );

  return (
    <>
      <Button
        label="Share"
        icon="share"
        kind="outline"
        busy={beingShared !== null}
        onPress={() => (plan ? setBeingShared(plan) : onIncomplete?.())}
      />
      {beingShared && <SummaryPage plan={beingShared} onReady={share} />}
    </>
  );
}
