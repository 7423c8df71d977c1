import type { LoadChart } from '../../domain/lift/chart';
import type { LiftInput } from '../../domain/lift/evaluateLift';
import { farthestRadius, heaviestGreenLoad } from '../../domain/lift/reach';
import { ft, lb } from '../../domain/numbers/format';
import { Card } from '../ui/Card';
import { FigureRow } from '../ui/Figures';

const orNone = (value: number | null, format: (value: number) => string) =>
  value === null ? 'None' : format(value);

type Props = { chart: LoadChart; netLb: number; lift: LiftInput | undefined };

/** What an operator asks next: how much more, and how much farther. */
export function LiftLimits({ chart, netLb, lift }: Props) {
  return (
    <Card>
      <FigureRow label="Heaviest green load here" value={orNone(heaviestGreenLoad(netLb), lb)} />
      {lift && (
        <>
          <FigureRow
            label="Farthest green radius"
            value={orNone(farthestRadius(chart, lift, ['green']), ft)}
          />
          <FigureRow
            label="Farthest listed radius for this load"
            value={orNone(farthestRadius(chart, lift, ['green', 'yellow']), ft)}
          />
        </>
      )}
    </Card>
  );
}
