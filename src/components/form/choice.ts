import { keysOf } from '../../domain/lists';

export type Choice<Value> = { value: Value; label: string };

export const choicesOf = <Value extends string>(names: Record<Value, string>): Choice<Value>[] =>
  keysOf(names).map((value) => ({ value, label: names[value] }));

export type ChooserProps<Value> = {
  label: string;
  choices: Choice<Value>[];
  value: Value | null;
  onChange(value: NoInfer<Value>): void;
};
