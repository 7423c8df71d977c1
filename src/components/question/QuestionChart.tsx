import { useState } from 'react';
import { chartById } from '../../data/fleet';
import { governingRow } from '../../domain/lift/chart';
import type { Question } from '../../domain/questions/question';
import { ChartPanel } from '../chart/ChartPanel';
import { SelectField } from '../form/SelectField';

/** Marks nothing until the answer is revealed; then it turns to the governing chart and cell. */
export function QuestionChart({ question, revealed }: { question: Question; revealed: boolean }) {
  const stage = `${question.id} ${revealed}`;
  const [picked, setPicked] = useState<{ stage: string; chartId: string }>();
  const lift = revealed ? question.working?.lift : null;
  const chartId = picked?.stage === stage ? picked.chartId : (lift?.chartId ?? question.chartRef);
  const chart = chartId ? chartById(chartId) : undefined;
  if (!chart) return null;
  return (
    <>
      {question.chartChoices && (
        <SelectField
          label="Chart to read"
          choices={question.chartChoices.map((value) => ({
            value,
            label: chartById(value)?.configuration ?? value,
          }))}
          value={chart.id}
          onChange={(id) => setPicked({ stage, chartId: id })}
        />
      )}
      <ChartPanel
        chart={chart}
        marked={
          lift?.chartId === chart.id ? governingRow(chart, lift.boomLengthFt, lift.radiusFt) : null
        }
      />
    </>
  );
}
