import { OTHER_DAMAGE, type Corrosion, type RopeType } from '../../domain/field/rope';
import {
  ROPE_ID,
  ROPE_SIZE_FIELDS,
  ROPE_WEAR_FIELDS,
  type RopeDraft,
} from '../../domain/field/ropeDraft';
import { keysOf, toggled } from '../../domain/lists';
import type { Errors } from '../../domain/numbers/readFields';
import { CheckRow } from '../form/CheckRow';
import { choicesOf } from '../form/choice';
import { Field } from '../form/Field';
import { NumberFields } from '../form/NumberFields';
import { Segments } from '../form/Segments';
import { TextField } from '../form/TextField';
import { Section } from '../ui/Card';

const ROPE_TYPES = choicesOf<RopeType>({ running: 'Running', standing: 'Standing' });
const CORROSION = choicesOf<Corrosion>({ none: 'None', light: 'Light', severe: 'Severe' });
const HINTS = {
  diameterIn: 'Nominal size, such as 3/4 or 0.75',
  brokenPerLay: 'A lay is the length in which a strand goes around once',
  brokenPerStrand: 'Within that same lay',
  diameterLossPct: 'Percent below nominal: 0.69 in measured on a 0.75 in rope is 8%',
};

type Props = {
  draft: RopeDraft;
  errors: Errors<keyof RopeDraft>;
  onEdit(patch: Partial<RopeDraft>): void;
};

export function RopeFields({ draft, errors, onEdit }: Props) {
  const numbers = {
    texts: draft,
    errors,
    hints: HINTS,
    minWidth: 280,
    onChange: (name: string, text: string) => onEdit({ [name]: text }),
  };
  return (
    <>
      <TextField
        label={ROPE_ID.label}
        value={draft.ropeId}
        error={errors.ropeId}
        onChange={(ropeId) => onEdit({ ropeId })}
      />
      <NumberFields rules={ROPE_SIZE_FIELDS} {...numbers} />
      <Field label="Rope type">
        <Segments
          label="Rope type"
          choices={ROPE_TYPES}
          value={draft.ropeType}
          onChange={(ropeType) => onEdit({ ropeType })}
        />
      </Field>
      <Section title="Condition">
        <NumberFields rules={ROPE_WEAR_FIELDS} {...numbers} />
        <Field label="Corrosion">
          <Segments
            label="Corrosion"
            choices={CORROSION}
            value={draft.corrosion}
            onChange={(corrosion) => onEdit({ corrosion })}
          />
        </Field>
      </Section>
      <Section title="Damage">
        <CheckRow
          label="Kink"
          checked={draft.kink}
          onToggle={() => onEdit({ kink: !draft.kink })}
        />
        <CheckRow
          label="Bird-cage"
          checked={draft.birdcage}
          onToggle={() => onEdit({ birdcage: !draft.birdcage })}
        />
        {keysOf(OTHER_DAMAGE).map((damage) => (
          <CheckRow
            key={damage}
            label={OTHER_DAMAGE[damage]}
            checked={draft.otherDamage.includes(damage)}
            onToggle={() => onEdit({ otherDamage: toggled(draft.otherDamage, damage) })}
          />
        ))}
      </Section>
    </>
  );
}
