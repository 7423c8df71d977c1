import type { StaticScreenProps } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { ChecklistSections, ItemEditor, MarkedItem } from '../../components/field/ChecklistItems';
import { TextField } from '../../components/form/TextField';
import { EditingLocked } from '../../components/records/EditingLocked';
import { OpenRecord, type RecordFormProps } from '../../components/records/OpenRecord';
import { RecordScreen } from '../../components/records/RecordScreen';
import { Button } from '../../components/ui/Button';
import { Disclaimer } from '../../components/ui/Notice';
import { Tag } from '../../components/ui/Tag';
import { Text } from '../../components/ui/Text';
import { VerdictBanner } from '../../components/ui/VerdictBanner';
import sections from '../../data/checklistSections.json';
import { findChecklist, removeChecklist, saveChecklist } from '../../db/checklists';
import {
  checklistStamp,
  checklistTitle,
  completionError,
  countWith,
  CRANE_LABEL,
  defectFinding,
  newChecklist,
  type Checklist,
  type ChecklistItem,
} from '../../domain/field/checklist';
import { patchedAt } from '../../domain/lists';
import { textError } from '../../domain/text';
import { useAction } from '../../hooks/useAction';
import { useFormSave } from '../../hooks/useFormSave';
import { useServices } from '../../store/services';

const TITLE = 'Checklist';

function ChecklistForm({ id, saved, onSaved }: RecordFormProps<Checklist>) {
  const { database } = useServices();
  const [opened] = useState(() => saved ?? newChecklist(id, sections, Date.now()));
  const [checklist, setChecklist] = useState(opened);
  const problem = completionError(checklist);
  const form = useFormSave(problem ? null : checklist, problem, saveChecklist);

  // Every mark is stored as it is made, so an unfinished checklist survives a restart.
  const store = useEffectEvent((edited: Checklist) => {
    const write = database.write((sql) => saveChecklist(sql, edited));
    void form.action.watch(write.then(() => onSaved(edited, { stillEditing: true })));
  });
  useEffect(() => {
    if (checklist !== opened) store(checklist);
  }, [checklist, opened]);

  const editItem = (index: number, patch: Partial<ChecklistItem>) =>
    setChecklist((current) => ({ ...current, items: patchedAt(current.items, index, patch) }));
  const complete = () => form.save((content) => ({ ...content, completedAt: Date.now() }), onSaved);
  const total = checklist.items.length;

  return (
    <RecordScreen
      title={TITLE}
      actions={<Tag label={`${total - countWith(checklist, null)} of ${total} marked`} />}
      action={form.action}
      refusal={form.refusal}
      unsaved={form.action.error !== undefined && checklist !== saved}
      remove={saved && ((sql) => removeChecklist(sql, id))}
      footer={<Button label="Complete checklist" onPress={complete} />}
    >
      <TextField
        label={CRANE_LABEL.label}
        value={checklist.craneLabel}
        error={textError(checklist.craneLabel, CRANE_LABEL)}
        onChange={(craneLabel) => setChecklist((current) => ({ ...current, craneLabel }))}
      />
      <ChecklistSections
        checklist={checklist}
        renderItem={(item, index) => <ItemEditor item={item} index={index} onEdit={editItem} />}
      />
      <Disclaimer />
    </RecordScreen>
  );
}

function SavedChecklist({ saved }: { saved: Checklist }) {
  return (
    <RecordScreen
      title={TITLE}
      action={useAction()}
      remove={(sql) => removeChecklist(sql, saved.id)}
    >
      <Text variant="title">{checklistTitle(saved)}</Text>
      <Text tone="neutral">{checklistStamp(saved)}</Text>
      {saved.completedAt === null ? (
        <EditingLocked feature="checklists" />
      ) : (
        <VerdictBanner finding={defectFinding(saved)} />
      )}
      <ChecklistSections checklist={saved} renderItem={(item) => <MarkedItem item={item} />} />
      <Disclaimer />
    </RecordScreen>
  );
}

export function ChecklistScreen({ route }: StaticScreenProps<{ id: string }>) {
  return (
    <OpenRecord
      title={TITLE}
      id={route.params.id}
      feature="checklists"
      find={findChecklist}
      isEditable={({ completedAt }) => completedAt === null}
      Form={ChecklistForm}
      ReadOnly={SavedChecklist}
    />
  );
}
