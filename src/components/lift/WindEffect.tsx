import type { WindResult } from '../../domain/field/wind';
import { lb } from '../../domain/numbers/format';
import { FigureRow } from '../ui/Figures';
import { Notice } from '../ui/Notice';

export function WindEffect({ wind }: { wind: WindResult }) {
  return (
    <>
      <FigureRow
        label="Wind force"
        value={wind.forceLb === null ? 'Not checked' : lb(wind.forceLb)}
      />
      {wind.reducedLb !== null && <FigureRow label="Reduced capacity" value={lb(wind.reducedLb)} />}
      {wind.longBoomWarning && <Notice tone="yellow" text={wind.longBoomWarning} />}
    </>
  );
}
