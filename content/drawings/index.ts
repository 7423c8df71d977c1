import { craneDrawings } from './cranes';
import type { Drawing } from './drawing';
import { renderDrawing } from './render';
import { riggingDrawings } from './rigging';
import { ropeDrawings } from './rope';
import { signalDrawings } from './signals';

export const drawings: Drawing[] = [
  ...signalDrawings,
  ...riggingDrawings,
  ...ropeDrawings,
  ...craneDrawings,
];

const svgPath = (id: string) => `assets/drawings/${id}.svg`;

function drawingFilesModule(): string {
  const entries = drawings.flatMap(({ id, alt }) => [
    `  '${id}': {`,
    `    file: require('../../${svgPath(id)}') as number,`,
    `    alt: '${alt.replaceAll("'", '’')}',`,
    '  },',
  ]);
  return [
    '// Generated from content/drawings by `npm run content`.',
    'export const drawingFiles = {',
    ...entries,
    '};\n',
  ].join('\n');
}

/** The text of every generated file, by its path from the repository root. */
export function drawingOutputs(): Record<string, string> {
  const svgFiles = drawings.map(
    ({ id, element }) => [svgPath(id), `${renderDrawing(element)}\n`] as const,
  );
  const signalArt = signalDrawings.map(({ id, element }) => [id, renderDrawing(element)] as const);
  return {
    ...Object.fromEntries(svgFiles),
    'src/data/signalArt.json': `${JSON.stringify(Object.fromEntries(signalArt), null, 2)}\n`,
    'src/data/drawingFiles.ts': drawingFilesModule(),
  };
}
