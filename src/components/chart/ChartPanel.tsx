import { useState } from 'react';
import { craneOf } from '../../data/fleet';
import type { ChartRow, Crane, LoadChart } from '../../domain/lift/chart';
import { lb } from '../../domain/numbers/format';
import { choicesOf } from '../form/choice';
import { Segments } from '../form/Segments';
import { Card } from '../ui/Card';
import { FigureRow } from '../ui/Figures';
import { Stack } from '../ui/Layout';
import { Points } from '../ui/Points';
import { Text } from '../ui/Text';
import { ChartTable } from './ChartTable';

const PAGES = { deductions: 'Deductions', notes: 'Notes' };
type Page = keyof typeof PAGES;

function DeductionTable({ crane: { deductions, hoist } }: { crane: Crane }) {
  return (
    <Stack gap="sm">
      {deductions.map(({ key, label, weightLb }) => (
        <FigureRow key={key} label={label} value={lb(weightLb)} />
      ))}
      <FigureRow kind="total" label="Line pull per part" value={lb(hoist.linePullLb)} />
      <FigureRow kind="aside" label="Parts of line" value={`Up to ${hoist.maxParts}`} />
      <FigureRow
        kind="aside"
        label="Hoist rope"
        value={`${hoist.rope}, ${hoist.ropeLbPerFt} lb/ft`}
      />
    </Stack>
  );
}

/** The whole chart. Deductions and notes open below the table, so that it keeps its place. */
export function ChartPanel({ chart, marked }: { chart: LoadChart; marked: ChartRow | null }) {
  const crane = craneOf(chart.craneType);
  const [page, setPage] = useState<Page | null>(null);
  return (
    <Stack gap="sm">
      <Text variant="label">
        {crane.name} · {chart.configuration}
      </Text>
      <ChartTable chart={chart} marked={marked} />
      <Segments
        label="More of the chart"
        choices={choicesOf(PAGES)}
        value={page}
        onChange={(chosen) => setPage(chosen === page ? null : chosen)}
      />
      {page && (
        <Card>
          {page === 'notes' ? (
            <Points items={[...chart.notes, ...crane.notes]} />
          ) : (
            <DeductionTable crane={crane} />
          )}
        </Card>
      )}
    </Stack>
  );
}
