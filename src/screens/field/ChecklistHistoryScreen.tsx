import { useNavigation } from '@react-navigation/native';
import { Screen } from '../../components/frame/Screen';
import { NEW_RECORD, NewRecordButton } from '../../components/records/NewRecordButton';
import { RecordList } from '../../components/records/RecordList';
import { LinkCard } from '../../components/ui/LinkCard';
import { Placeholder } from '../../components/ui/Placeholder';
import { Tag, VerdictTag } from '../../components/ui/Tag';
import { newestChecklists } from '../../db/checklists';
import {
  checklistStamp,
  checklistTitle,
  countWith,
  defectFinding,
} from '../../domain/field/checklist';

export function ChecklistHistoryScreen() {
  const navigation = useNavigation();
  const open = (id: string) => navigation.navigate('Checklist', { id });
  return (
    <Screen
      title="Pre-operation checklists"
      fixed
      footer={
        <NewRecordButton
          label="New checklist"
          feature="checklists"
          onPress={() => open(NEW_RECORD)}
        />
      }
    >
      <RecordList
        newest={newestChecklists}
        empty={
          <Placeholder
            icon="checklists"
            title="No checklists yet."
            detail="Start one before each shift."
          />
        }
        renderItem={(checklist) => (
          <LinkCard
            title={checklistTitle(checklist)}
            detail={checklistStamp(checklist)}
            onPress={() => open(checklist.id)}
          >
            {checklist.completedAt === null && <Tag label="Unfinished" />}
            {(checklist.completedAt !== null || countWith(checklist, 'defect') > 0) && (
              <VerdictTag {...defectFinding(checklist)} />
            )}
          </LinkCard>
        )}
      />
    </Screen>
  );
}
