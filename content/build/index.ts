import type { Fleet } from '../../src/domain/lift/chart';
import type { Question } from '../../src/domain/questions/question';
import { calculatedQuestions } from '../calculated';
import { craneModels } from '../cranes';
import { compileFleet } from '../cranes/compile';
import { drawingOutputs } from '../drawings';
import { listFiles, readFiles, type Files } from './files';
import { LEDGER_PATH, parseLedger, recordIds, type Ledger } from './ledger';
import { parseQuestionFile } from './writtenQuestions';

export type Build = {
  fleet: Fleet;
  questions: Question[];
  ledger: Ledger;
  outputs: Files;
  /** Why some question files could not be read. Their questions are missing from this build. */
  unreadable: string[];
};

// One item a line is small to ship, and a change still shows as a short diff.
const jsonLines = (items: unknown[]) =>
  `[\n${items.map((item) => JSON.stringify(item)).join(',\n')}\n]`;

/** Builds everything in memory and writes nothing. */
export function buildContent(): Build {
  const fleet = compileFleet(craneModels);
  const written = Object.entries(readFiles(listFiles('content/questions', '.json'))).map(
    ([path, text]) => parseQuestionFile(path, text),
  );
  const questions = [...written.flatMap((file) => file.questions), ...calculatedQuestions(fleet)];

  const before = parseLedger(readFiles([LEDGER_PATH])[LEDGER_PATH]);
  const ledger = {
    charts: recordIds(before.charts, fleet.charts),
    questions: recordIds(before.questions, questions),
  };

  const outputs = {
    'src/data/fleet.json': `{"cranes":${jsonLines(fleet.cranes)},"charts":${jsonLines(fleet.charts)}}\n`,
    'src/data/questions.json': `${jsonLines(questions)}\n`,
    [LEDGER_PATH]: `${JSON.stringify(ledger, null, 2)}\n`,
    ...drawingOutputs(),
  };
  const unreadable = written.flatMap((file) => file.problems);
  return { fleet, questions, ledger, outputs, unreadable };
}
