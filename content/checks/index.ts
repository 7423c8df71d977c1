import type { Build } from '../build';
import type { Files } from '../build/files';
import { recomputeProblems } from '../calculated/recompute';
import { craneModels } from '../cranes';
import { bannedFormProblems } from './bannedForms';
import { cellProblems } from './chartCells';
import { chartCounts, mockCounts, questionCounts, shortfalls } from './counts';
import { duplicateProblems } from './duplicates';
import { guessingProblems } from './guessing';
import { idProblems } from './ids';
import { outputProblems } from './outputs';
import { shapeProblems } from './questionShape';
import { reevingProblems } from './reeving';
import { referenceProblems } from './references';
import { sampleProblems } from './samples';
import { setupProblems } from './setups';
import { slipProblems } from './slips';

export function checkContent(build: Build, onDisk: Files, drawingIds: string[]) {
  const { fleet, questions, ledger } = build;
  const counts = [
    ...chartCounts(fleet.charts),
    ...questionCounts(questions, drawingIds),
    ...mockCounts(questions),
  ];
  const problems = [
    ...build.unreadable,
    ...outputProblems(build.outputs, onDisk),
    ...shortfalls(counts),

    ...idProblems(fleet.charts, ledger.charts),
    ...cellProblems(fleet),
    ...craneModels.flatMap((model) => setupProblems(model, fleet.charts)),
    ...reevingProblems(fleet),
    ...sampleProblems(fleet.charts),

    ...idProblems(questions, ledger.questions),
    ...questions.flatMap(shapeProblems),
    ...questions.flatMap((question) => referenceProblems(question, fleet.charts, drawingIds)),
    ...questions.flatMap(bannedFormProblems),
    ...questions.flatMap(slipProblems),
    ...recomputeProblems(questions, fleet),
    ...duplicateProblems(questions),
    ...guessingProblems(questions),
  ];
  return { counts, problems };
}
