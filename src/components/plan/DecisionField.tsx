import type { Decision } from '../../domain/plans/liftPlan';
import { choicesOf } from '../form/choice';
import { Field } from '../form/Field';
import { Segments } from '../form/Segments';
import { Notice } from '../ui/Notice';

const DECISIONS = choicesOf<Decision>({ go: 'Go', no_go: 'No-go' });

type Props = { value: Decision; noGoReasons: string[]; onChange(decision: Decision): void };

export function DecisionField({ value, noGoReasons, onChange }: Props) {
  const forced = noGoReasons.length > 0;
  return (
    <>
      <Field label="Decision" hint={forced ? undefined : 'A plan is no-go until you choose Go.'}>
        <Segments
          label="Decision"
          choices={DECISIONS}
          tones={{ go: 'green', no_go: 'red' }}
          unavailable={forced ? 'go' : undefined}
          value={value}
          onChange={onChange}
        />
      </Field>
      {forced && <Notice tone="red" text={`Forced to no-go. ${noGoReasons.join('. ')}.`} />}
    </>
  );
}
