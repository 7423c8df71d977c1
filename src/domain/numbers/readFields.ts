import { parseNumber, type NumberRule } from './parseNumber';

export const MAX_LOAD_LB = 2_000_000;
export const MAX_LENGTH_FT = 600;

export type FieldRule = NumberRule & {
  label: string;
  /** What a blank stands for. Without it the field is required. */
  blank?: 0 | null;
};

export type FieldRules = Record<string, FieldRule>;
export type Texts<Rules> = Record<keyof Rules, string>;
export type Errors<Name extends PropertyKey> = Partial<Record<Name, string>>;

export type Values<Rules> = {
  [Name in keyof Rules]: Rules[Name] extends { blank: null } ? number | null : number;
};

type Reading<Rules> = {
  /** Null unless every field is usable. */
  values: Values<Rules> | null;
  errors: Errors<keyof Rules>;
};

export function readFields<Rules extends FieldRules>(
  rules: Rules,
  texts: NoInfer<Texts<Rules>>,
): Reading<Rules> {
  const values: Record<string, number | null> = {};
  const errors: Errors<string> = {};
  for (const [name, rule] of Object.entries(rules)) {
    const text = texts[name as keyof Rules];
    if (text.trim()) {
      const parsed = parseNumber(text, rule);
      if (parsed.ok) values[name] = parsed.value;
      else errors[name] = parsed.message;
    } else if (rule.blank === undefined) errors[name] = `${rule.label} is required`;
    else values[name] = rule.blank;
  }
  return { values: firstError(errors) ? null : values, errors } as Reading<Rules>;
}

export const firstError = (errors: Errors<string>) => Object.values(errors).find(Boolean);

/** Field texts for the given figures. A missing one is blank. */
export const textsOf = <Rules extends FieldRules>(
  rules: Rules,
  figures: NoInfer<Partial<Record<keyof Rules, number | string | null>>> = {},
) =>
  Object.fromEntries(
    Object.keys(rules).map((name) => [name, String(figures[name] ?? '')]),
  ) as Texts<Rules>;
