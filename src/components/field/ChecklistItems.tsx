import type { ReactNode } from 'react';
import {
  DEFECT_NOTE,
  noteError,
  sectionsOf,
  STATUS_NAMES,
  type Checklist,
  type ChecklistItem,
} from '../../domain/field/checklist';
import { choicesOf } from '../form/choice';
import { Segments } from '../form/Segments';
import { TextField } from '../form/TextField';
import { Card, Section } from '../ui/Card';
import { Row } from '../ui/Layout';
import { Tag, VerdictTag } from '../ui/Tag';
import { Text } from '../ui/Text';

const STATUSES = choicesOf(STATUS_NAMES);
const VERDICTS = { ok: 'green', defect: 'red' } as const;

type SectionsProps = {
  checklist: Checklist;
  renderItem(item: ChecklistItem, index: number): ReactNode;
};

export function ChecklistSections({ checklist, renderItem }: SectionsProps) {
  return sectionsOf(checklist).map((section) => (
    <Section key={section} title={section}>
      {checklist.items.map(
        (item, index) =>
          item.section === section && <Card key={index}>{renderItem(item, index)}</Card>,
      )}
    </Section>
  ));
}

type EditorProps = {
  item: ChecklistItem;
  index: number;
  onEdit(index: number, patch: Partial<ChecklistItem>): void;
};

export function ItemEditor({ item, index, onEdit }: EditorProps) {
  return (
    <>
      <Text>{item.item}</Text>
      <Segments
        label={item.item}
        choices={STATUSES}
        tones={VERDICTS}
        value={item.status}
        onChange={(status) => onEdit(index, { status })}
      />
      {item.status === 'defect' && (
        <TextField
          label={DEFECT_NOTE.label}
          multiline
          value={item.note}
          error={noteError(item)}
          onChange={(note) => onEdit(index, { note })}
        />
      )}
    </>
  );
}

export function MarkedItem({ item: { item, status, note } }: { item: ChecklistItem }) {
  const name = status ? STATUS_NAMES[status] : 'Unmarked';
  return (
    <>
      <Row>
        <Text fill>{item}</Text>
        {status === 'ok' || status === 'defect' ? (
          <VerdictTag verdict={VERDICTS[status]} title={name} />
        ) : (
          <Tag tone="neutral" label={name} />
        )}
      </Row>
      {status === 'defect' && (
        <Text variant="strong" tone="red">
          {note}
        </Text>
      )}
    </>
  );
}
