import { formatMeasure } from './format';
import { UNITS, type Unit } from './units';

export type NumberRule = {
  unit: Unit;
  max: number;
  aboveZero?: boolean;
};

type Parsed = { ok: true; value: number } | { ok: false; message: string };

const accept = (value: number): Parsed => ({ ok: true, value });
const refuse = (message: string): Parsed => ({ ok: false, message });

const PLAIN = /^(\d+\.?\d*|\.\d+)$/;
const GROUPED = /^[1-9]\d{0,2}((,\d{3})+|( \d{3})+)(\.\d*)?$/;
const ONE_COMMA = /^(\d+,\d*|,\d+)$/;
const FRACTION = /^(?:(\d+)(?: ?- ?| ))?(\d+) ?\/ ?(\d+)$/;

const spelledOut = (fraction: string) => ` ${fraction.normalize('NFKD').replace('⁄', '/')}`;

/** Reads a number as people type it. Anything with two possible meanings is refused. */
export function parseNumber(typed: string, rule: NumberRule): Parsed {
  const tidy = typed
    .toLowerCase()
    .replace(/[¼-¾⅐-⅞]/g, spelledOut)
    .replace(/\s+/g, ' ')
    .trim();
  const parsed = readFigure(tidy.replace(UNITS[rule.unit].suffix, '').trim(), rule.unit);
  if (!parsed.ok) return parsed;
  if (rule.unit === 'count' && !Number.isInteger(parsed.value)) return refuse('Use a whole number');
  if (parsed.value > rule.max) return refuse(`At most ${formatMeasure(rule.max, rule.unit)}`);
  if (rule.aboveZero && parsed.value === 0) return refuse('Must be more than 0');
  return parsed;
}

function readFigure(figure: string, unit: Unit): Parsed {
  if (PLAIN.test(figure)) return readDecimal(figure, unit);
  if (GROUPED.test(figure)) return readDecimal(figure.replace(/[, ]/g, ''), unit);
  if (ONE_COMMA.test(figure)) {
    return UNITS[unit].runsToThousands
      ? refuse('A comma marks thousands, as in 12,500')
      : readDecimal(figure.replace(',', '.'), unit);
  }
  const fraction = FRACTION.exec(figure);
  if (fraction && unit === 'in') return readFraction(fraction);
  return refuse(whyUnreadable(figure, unit));
}

function readDecimal(figure: string, unit: Unit): Parsed {
  const [whole = '', decimals = ''] = figure.split('.');
  if (decimals.length <= 2 || unit === 'in') return accept(Number(figure));
  const mayBeThousands = UNITS[unit].runsToThousands && /^[1-9]\d{0,2}\.\d{3}$/.test(figure);
  return refuse(
    mayBeThousands ? `Type ${whole}${decimals} or ${Number(figure)}` : 'Use at most two decimals',
  );
}

function readFraction([, whole = '0', top, bottom]: RegExpExecArray): Parsed {
  // "11/8" is more often 1 1/8 with its space missing than eleven eighths.
  if (Number(top) >= Number(bottom)) return refuse('Type a fraction like 3/4 or 1-1/8');
  return accept(Number(whole) + Number(top) / Number(bottom));
}

function whyUnreadable(figure: string, unit: Unit): string {
  if (!/\d/.test(figure)) return 'Enter a number';
  if (/^[-−–]/.test(figure)) return 'Cannot be negative';
  if (unit === 'ft' && /\d ?(['’′]|ft)/.test(figure)) return 'Type feet as a decimal, like 25.5';
  if (figure.includes('/') && !/[a-z]/.test(figure)) return 'Type a decimal, not a fraction';
  if (/\d ?k$/.test(figure)) return 'Type every digit, as in 12,000';
  if (/^[\d., ]+([a-z][a-z./ ]*|["”″])$/.test(figure))
    return `Enter this in ${UNITS[unit].name} only`;
  if (/^[\d., ]+$/.test(figure)) return 'Check the commas, points and spaces';
  return 'Use digits only';
}
