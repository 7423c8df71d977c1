// Inputs have at most two decimals, so whole hundredths hold them exactly. Floating point would
// put a lift of exactly 75% on either side of the line, depending on its decimals.
export const toHundredths = (value: number) => Math.round(value * 100);
export const fromHundredths = (hundredths: number) => hundredths / 100;

/** Divides whole numbers and rounds up, with no floating-point quotient in between. */
export function divideUp(dividend: number, divisor: number): number {
  const remainder = dividend % divisor;
  return (dividend - remainder) / divisor + (remainder > 0 ? 1 : 0);
}

export const sum = (values: readonly number[]) => values.reduce((total, value) => total + value, 0);
