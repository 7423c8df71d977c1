export type Unit = 'lb' | 'ft' | 'sqft' | 'in' | 'mph' | 'percent' | 'degrees' | 'psf' | 'count';

type UnitSpelling = {
  name: string;
  symbol: string;
  /** How people end a figure in this unit, with the curly marks that phone keyboards put in. */
  suffix: RegExp;
  /** Where figures run into thousands, "12,5" may be a half-typed 12,500. */
  runsToThousands: boolean;
};

export const UNITS: Record<Unit, UnitSpelling> = {
  lb: { name: 'pounds', symbol: 'lb', suffix: /(lbs?\.?|pounds?|#)$/, runsToThousands: true },
  ft: { name: 'feet', symbol: 'ft', suffix: /(ft\.?|feet|foot|['’′])$/, runsToThousands: false },
  sqft: {
    name: 'square feet',
    symbol: 'ft²',
    suffix: /(ft(²|\^?2)|sq\.? ?ft\.?|square f(ee|oo)t|sf)$/,
    runsToThousands: true,
  },
  in: { name: 'inches', symbol: 'in', suffix: /(in\.?|inch(es)?|["”″])$/, runsToThousands: false },
  mph: { name: 'miles per hour', symbol: 'mph', suffix: /mph$/, runsToThousands: false },
  percent: { name: 'percent', symbol: '%', suffix: /(%|percent)$/, runsToThousands: false },
  degrees: { name: 'degrees', symbol: '°', suffix: /(°|deg(rees?)?)$/, runsToThousands: false },
  psf: { name: 'pounds per square foot', symbol: 'psf', suffix: /psf$/, runsToThousands: true },
  count: { name: 'digits', symbol: '', suffix: /(parts?|wires?)$/, runsToThousands: false },
};
