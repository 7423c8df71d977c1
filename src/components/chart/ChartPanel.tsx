import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { craneOf } from '../../data/fleet';
import type { ChartRow, Crane, LoadChart } from '../../domain/lift/chart';
import { keysOf } from '../../domain/lists';
import { lb } from '../../domain/numbers/format';
import { space, target } from '../../theme/metrics';
import { Card, TapCard } from '../ui/Card';
import { FigureRow } from '../ui/Figures';
import { Icon } from '../ui/Icon';
import { Columns, Stack } from '../ui/Layout';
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
      <ChartTable key={chart.id} chart={chart} marked={marked} />
      <Columns>
        {keysOf(PAGES).map((each) => (
          <TapCard
            key={each}
            aria-expanded={each === page}
            look={each === page ? 'tinted' : 'outlined'}
            onPress={() => setPage(each === page ? null : each)}
            style={styles.opener}
          >
            <Text variant="label" tone="accent" fill>
              {PAGES[each]}
            </Text>
            <Icon name={each === page ? 'less' : 'add'} size={18} />
          </TapCard>
        ))}
      </Columns>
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

const styles = StyleSheet.create({
  opener: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: target.least,
    paddingHorizontal: space.md,
    paddingVertical: 0,
  },
});
