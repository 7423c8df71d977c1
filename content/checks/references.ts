import type { LoadChart } from '../../src/domain/lift/chart';
import type { Exam, Question } from '../../src/domain/questions/question';

function chartFault(exam: Exam, chartId: string, charts: LoadChart[]): string | null {
  const chart = charts.find(({ id }) => id === chartId);
  if (!chart) return `there is no chart ${chartId}`;
  if (exam === 'core') return chart.sample ? null : `${chartId} is not a sample chart`;
  return chart.craneType === exam ? null : `${chartId} is not a chart of the ${exam} crane`;
}

export function referenceProblems(
  { id, exam, chartRef, chartChoices, image, working }: Question,
  charts: LoadChart[],
  drawingIds: string[],
): string[] {
  const shown = chartChoices ?? (chartRef === null ? [] : [chartRef]);
  const faults = shown.map((chartId) => chartFault(exam, chartId, charts));
  if (chartChoices && chartChoices[0] !== chartRef) {
    faults.push('chartRef is not the first of chartChoices');
  }
  if (working?.lift && !shown.includes(working.lift.chartId)) {
    faults.push(`it is worked on ${working.lift.chartId}, which it does not show`);
  }
  if (image !== null && !drawingIds.includes(image)) faults.push(`there is no drawing ${image}`);
  return faults.filter((fault) => fault !== null).map((fault) => `${id}: ${fault}`);
}
