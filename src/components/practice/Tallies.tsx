import { formatNumber } from '../../domain/numbers/format';
import { percentOf, type Tally } from '../../domain/sessions/results';
import { Card, Section } from '../ui/Card';
import { Meter } from '../ui/Meter';

type Props<Key extends string> = {
  title: string;
  names: Record<Key, string>;
  tallies: Tally<Key>[];
};

export function Tallies<Key extends string>({ title, names, tallies }: Props<Key>) {
  return (
    <Section title={title}>
      <Card>
        {tallies.map(({ key, correct, total }) => (
          <Meter
            key={key}
            label={names[key]}
            value={`${formatNumber(correct)} of ${formatNumber(total)} · ${percentOf(correct, total)}%`}
            percent={percentOf(correct, total)}
          />
        ))}
      </Card>
    </Section>
  );
}
