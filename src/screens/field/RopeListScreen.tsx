import { useNavigation } from '@react-navigation/native';
import { Screen } from '../../components/frame/Screen';
import { NEW_RECORD, NewRecordButton } from '../../components/records/NewRecordButton';
import { RecordList } from '../../components/records/RecordList';
import { LinkCard } from '../../components/ui/LinkCard';
import { Placeholder } from '../../components/ui/Placeholder';
import { VerdictTag } from '../../components/ui/Tag';
import { newestInspections } from '../../db/ropeInspections';
import { formatInstant } from '../../domain/calendar';
import { ROPE_FINDINGS } from '../../domain/field/rope';
import { formatMeasure } from '../../domain/numbers/format';

export function RopeListScreen() {
  const navigation = useNavigation();
  const open = (id: string) => navigation.navigate('Rope', { id });
  return (
    <Screen
      title="Wire rope inspections"
      fixed
      footer={
        <NewRecordButton
          label="New inspection"
          feature="ropeInspections"
          onPress={() => open(NEW_RECORD)}
        />
      }
    >
      <RecordList
        newest={newestInspections}
        empty={
          <Placeholder
            icon="rope"
            title="No inspections yet."
            detail="Start one to hold a rope against the removal criteria."
          />
        }
        renderItem={(rope) => (
          <LinkCard
            title={rope.ropeId}
            detail={`${formatInstant(rope.inspectedAt)}\n${formatMeasure(rope.diameterIn, 'in')} ${rope.ropeType} rope`}
            onPress={() => open(rope.id)}
          >
            <VerdictTag {...ROPE_FINDINGS[rope.result]} />
          </LinkCard>
        )}
      />
    </Screen>
  );
}
