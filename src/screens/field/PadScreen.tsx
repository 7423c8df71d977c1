import { useState } from 'react';
import { ProOnly } from '../../components/account/Paywall';
import { NumberFields } from '../../components/form/NumberFields';
import { SelectField } from '../../components/form/SelectField';
import { Screen } from '../../components/frame/Screen';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { FigureRow } from '../../components/ui/Figures';
import { Disclaimer } from '../../components/ui/Notice';
import { VerdictBanner } from '../../components/ui/VerdictBanner';
import soils from '../../data/soils.json';
import { evaluatePad, minimumPad, PAD_FIELDS, type SoilType } from '../../domain/field/pad';
import { formatMeasure, ft } from '../../domain/numbers/format';
import { readFields } from '../../domain/numbers/readFields';
import { useNumberFields } from '../../hooks/useNumberFields';

const psf = (value: number) => formatMeasure(value, 'psf');
const SOIL_CHOICES = soils.map((value) => ({ value, label: value.label }));
const { loadLb, ...SIDES } = PAD_FIELDS;

function MinimumPad({ areaSqFt, sideFt }: ReturnType<typeof minimumPad>) {
  return (
    <>
      <FigureRow kind="total" label="Minimum pad area" value={formatMeasure(areaSqFt, 'sqft')} />
      <FigureRow label="Side of a square pad" value={ft(sideFt)} />
    </>
  );
}

function PadCalculator() {
  const { values, ...fields } = useNumberFields(PAD_FIELDS);
  const [soil, setSoil] = useState<SoilType | null>(null);
  const [confirmedSize, setConfirmedSize] = useState<string | null>(null);
  const load = readFields({ loadLb }, fields.texts).values;
  const pad = values && soil && evaluatePad(values, soil.allowablePsf);
  const size = values && `${ft(values.widthFt)} × ${ft(values.lengthFt)}`;
  const inDoubt = pad?.mayBeInches && size !== confirmedSize;
  return (
    <Screen
      title="Outrigger pad"
      footer={
        inDoubt ? (
          <>
            <VerdictBanner finding="Feet, not inches?" />
            <Button label={`Yes, ${size}`} onPress={() => setConfirmedSize(size)} />
          </>
        ) : (
          <VerdictBanner finding={pad?.finding ?? 'Needs a load, a soil and a pad size'} />
        )
      }
    >
      <NumberFields
        {...fields}
        rules={{ loadLb }}
        hints={{ loadLb: 'The manufacturer’s figure, not a quarter of the total' }}
      />
      <SelectField
        label="Soil type"
        hint="Generic values. A soil report governs."
        choices={SOIL_CHOICES}
        value={soil}
        onChange={setSoil}
      />
      <NumberFields {...fields} rules={SIDES} />
      {soil && load && (
        <Card>
          {pad && !inDoubt && <FigureRow label="Bearing pressure" value={psf(pad.pressurePsf)} />}
          <FigureRow label="Soil allowable" value={psf(soil.allowablePsf)} />
          <MinimumPad {...minimumPad(load.loadLb, soil.allowablePsf)} />
        </Card>
      )}
      <Disclaimer />
    </Screen>
  );
}

export const PadScreen = () => (
  <ProOnly feature="padCalculator">
    <PadCalculator />
  </ProOnly>
);
