import { UNITS, type Unit } from './units';

const usNumber = new Intl.NumberFormat('en-US', { maximumFractionDigits: 4 });

export const formatNumber = (value: number): string => usNumber.format(value).replace('-', '−');

/** "19,200 lb", "62.5%", "48°". */
export function formatMeasure(value: number, unit: Unit): string {
  const { symbol } = UNITS[unit];
  return formatNumber(value) + (/^[a-z]/.test(symbol) ? ` ${symbol}` : symbol);
}

export const lb = (value: number) => formatMeasure(value, 'lb');
export const ft = (value: number) => formatMeasure(value, 'ft');
export const percent = (value: number) => formatMeasure(value, 'percent');

export const countOf = (count: number, noun: string) =>
  `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
