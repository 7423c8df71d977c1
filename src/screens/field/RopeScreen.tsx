import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { RopeFields } from '../../components/field/RopeFields';
import { RopeBanner, RopeCriteria } from '../../components/field/RopeVerdict';
import { EditingLocked } from '../../components/records/EditingLocked';
import { OpenRecord, type RecordFormProps } from '../../components/records/OpenRecord';
import { RecordScreen } from '../../components/records/RecordScreen';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { FigureRow } from '../../components/ui/Figures';
import { Disclaimer } from '../../components/ui/Notice';
import { Text } from '../../components/ui/Text';
import { VerdictBanner } from '../../components/ui/VerdictBanner';
import { findInspection, removeInspection, saveInspection } from '../../db/ropeInspections';
import { formatInstant } from '../../domain/calendar';
import type { RopeInspection } from '../../domain/field/rope';
import {
  readRope,
  ROPE_SIZE_FIELDS,
  ROPE_WEAR_FIELDS,
  ropeDraftOf,
} from '../../domain/field/ropeDraft';
import { keysOf } from '../../domain/lists';
import { formatMeasure } from '../../domain/numbers/format';
import { firstError } from '../../domain/numbers/readFields';
import { CHECK_FIELDS } from '../../domain/verdict';
import { useAction } from '../../hooks/useAction';
import { useFormSave } from '../../hooks/useFormSave';

const TITLE = 'Rope inspection';
const MEASUREMENTS = { ...ROPE_SIZE_FIELDS, ...ROPE_WEAR_FIELDS };

function RopeForm({ id, saved, onSaved }: RecordFormProps<RopeInspection>) {
  const [baseline, setBaseline] = useState(() => ropeDraftOf(saved));
  const [draft, setDraft] = useState(baseline);
  const { errors, judgement, inspection } = readRope(draft);
  const form = useFormSave(inspection, firstError(errors), saveInspection);

  const save = () =>
    form.save(
      (content) => ({ ...content, id, inspectedAt: saved?.inspectedAt ?? Date.now() }),
      (stored) => {
        setBaseline(draft);
        onSaved(stored);
      },
    );

  return (
    <RecordScreen
      title={TITLE}
      action={form.action}
      refusal={form.refusal}
      unsaved={JSON.stringify(draft) !== JSON.stringify(baseline)}
      remove={saved && ((sql) => removeInspection(sql, id))}
      footer={
        <>
          {judgement ? (
            <RopeBanner {...judgement} />
          ) : (
            <VerdictBanner
              finding={draft.diameterIn ? CHECK_FIELDS : 'Enter the rope’s diameter'}
            />
          )}
          <Button label="Save" onPress={save} />
        </>
      }
    >
      <RopeFields
        draft={draft}
        errors={errors}
        onEdit={(patch) => setDraft((current) => ({ ...current, ...patch }))}
      />
      {judgement && <RopeCriteria {...judgement} />}
      <Disclaimer />
    </RecordScreen>
  );
}

function SavedInspection({ saved }: { saved: RopeInspection }) {
  return (
    <RecordScreen
      title={TITLE}
      action={useAction()}
      remove={(sql) => removeInspection(sql, saved.id)}
    >
      <Text variant="title">{saved.ropeId}</Text>
      <Text tone="neutral">{formatInstant(saved.inspectedAt)}</Text>
      <RopeBanner {...saved} />
      <RopeCriteria {...saved} />
      <Card>
        <FigureRow label="Rope type" value={saved.ropeType} />
        {keysOf(MEASUREMENTS).map((name) => (
          <FigureRow
            key={name}
            label={MEASUREMENTS[name].label}
            value={formatMeasure(saved[name], MEASUREMENTS[name].unit)}
          />
        ))}
        <FigureRow label="Corrosion" value={saved.corrosion} />
      </Card>
      <Disclaimer />
      <EditingLocked feature="ropeInspections" />
    </RecordScreen>
  );
}

export function RopeScreen({ route }: StaticScreenProps<{ id: string }>) {
  return (
    <OpenRecord
      title={TITLE}
      id={route.params.id}
      feature="ropeInspections"
      find={findInspection}
      Form={RopeForm}
      ReadOnly={SavedInspection}
    />
  );
}
