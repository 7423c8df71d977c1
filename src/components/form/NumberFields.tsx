import { keysOf } from '../../domain/lists';
import type { Errors, FieldRule } from '../../domain/numbers/readFields';
import { UNITS } from '../../domain/numbers/units';
import { Columns } from '../ui/Layout';
import { TextField } from './TextField';

type Handlers<Name> = { onChange(name: Name, text: string): void; onSubmit?(): void };
type OneProps<Name> = { name: Name; rule: FieldRule; value: string; hint?: string; error?: string };

function NumberField<Name>(props: OneProps<Name> & Handlers<Name>) {
  const { name, rule, value, hint, error, onChange, onSubmit } = props;
  return (
    <TextField
      label={rule.label}
      value={value}
      hint={hint}
      error={error}
      suffix={UNITS[rule.unit].symbol}
      placeholder={rule.blank === 0 ? '0' : undefined}
      // Inches come as fractions, and number pads have no slash.
      inputMode={rule.unit === 'in' ? 'text' : 'decimal'}
      autoCorrect={false}
      onChange={(text) => onChange(name, text)}
      onSubmit={onSubmit}
    />
  );
}

type Props<Name extends string> = Handlers<NoInfer<Name>> & {
  rules: Record<Name, FieldRule>;
  texts: Record<NoInfer<Name>, string>;
  errors: Errors<NoInfer<Name>>;
  hints?: Partial<Record<NoInfer<Name>, string>>;
  minWidth?: number;
};

/** A field for each rule, side by side where they fit. */
export function NumberFields<Name extends string>(props: Props<Name>) {
  const { rules, texts, errors, hints, minWidth, onChange, onSubmit } = props;
  return (
    <Columns minWidth={minWidth}>
      {keysOf(rules).map((name) => (
        <NumberField
          key={name}
          name={name}
          rule={rules[name]}
          value={texts[name]}
          hint={hints?.[name]}
          error={errors[name]}
          onChange={onChange}
          onSubmit={onSubmit}
        />
      ))}
    </Columns>
  );
}
