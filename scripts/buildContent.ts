import { buildContent } from '../content/build';
import { writeFiles } from '../content/build/files';

const { fleet, questions, outputs, unreadable } = buildContent();

// Writing a build that lacks a file's questions would retire their ids.
if (unreadable.length > 0) {
  console.error([...unreadable, 'Nothing was written.'].join('\n'));
  process.exitCode = 1;
} else {
  writeFiles(outputs);
  console.log(
    `Wrote ${Object.keys(outputs).length} files, with ${fleet.charts.length} charts and ${questions.length} questions.`,
  );
}
