import { buildContent } from '../content/build';
import { listFiles, readFiles } from '../content/build/files';
import { checkContent } from '../content/checks';
import { guessingScores } from '../content/checks/guessing';
import { drawings } from '../content/drawings';
import { countOf } from '../src/domain/numbers/format';

const build = buildContent();
const onDisk = readFiles([...Object.keys(build.outputs), ...listFiles('assets/drawings', '.svg')]);
const drawingIds = drawings.map((drawing) => drawing.id);
const { counts, problems } = checkContent(build, onDisk, drawingIds);

for (const { label, found, least } of counts) {
  console.log(`${String(found).padStart(5)} ${label} (at least ${least})`);
}

console.log('\nScore from always picking one option');
for (const { scope, scores } of guessingScores(build.questions)) {
  const cells = scores.map(({ strategy, percent }) => `${strategy} ${percent.toFixed(1)}%`);
  console.log(`${scope.padStart(5)}  ${cells.join('  ')}`);
}

if (problems.length > 0) {
  console.error([`\n${countOf(problems.length, 'problem')}:`, ...problems].join('\n  '));
  process.exitCode = 1;
} else {
  console.log('\nNo problems.');
}
