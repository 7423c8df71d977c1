import { craneOf } from '../../data/fleet';
import type { LoadChart } from '../../domain/lift/chart';
import { partsOfLineFor, type LiftInput } from '../../domain/lift/evaluateLift';
import { farthestRadius, heaviestGreenLoad } from '../../domain/lift/reach';
import { countOf, ft, lb } from '../../domain/numbers/format';
import { Card } from '../ui/Card';
import { FigureRow } from '../ui/Figures';

const orNone = (value: number | null, format: (value: number) => string) =>
  value === null ? 'None' : format(value);

/** What an operator asks next: how much more, and how much farther. */
export function LiftLimits({
  chart,
  lift,
  netLb,
}: {
  chart: LoadChart;
  lift: LiftInput;
  netLb: number;
}) {
  const { linePullLb, maxParts } = craneOf(chart.craneType).hoist;
  const parts = partsOfLineFor(lift.loadLb + lift.hookBlockLb + lift.riggingLb, linePullLb);
  return (
    <Card>
      <FigureRow label="Heaviest green load here" value={orNone(heaviestGreenLoad(netLb), lb)} />
      <FigureRow
        label="Farthest green radius"
        value={orNone(farthestRadius(chart, lift, ['green']), ft)}
      />
      <FigureRow
        label="Farthest listed radius for this load"
        value={orNone(farthestRadius(chart, lift, ['green', 'yellow']), ft)}
      />
      <FigureRow
        label="Reeving needed"
        value={parts > maxParts ? 'Too heavy' : countOf(parts, 'part')}
      />
    </Card>
  );
}
