import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { notesForOnePage, type PlanContent } from '../../domain/plans/liftPlan';
import { space } from '../../theme/metrics';
import { LIGHT } from '../../theme/palette';
import { PaletteContext, TextScaleLimit } from '../../theme/themed';
import { BrandMark } from '../ui/BrandMark';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { PlanSummary } from './PlanSummary';

const PAGE_WIDTH = 760;

/** The page that gets shared. It is laid out beside the screen, where nothing clips its height. */
export function SummaryPage({ plan, onReady }: { plan: PlanContent; onReady(page: View): void }) {
  const page = useRef<View>(null);
  return (
    <View aria-hidden style={styles.offScreen}>
      <PaletteContext value={LIGHT}>
        <TextScaleLimit value={1}>
          <View
            ref={page}
            collapsable={false}
            style={styles.page}
            onLayout={() => page.current && onReady(page.current)}
          >
            <Row>
              <BrandMark size={28} />
              <Text variant="heading" fill>
                HookReady
              </Text>
              <Text variant="overline" tone="neutral">
                Training lift plan
              </Text>
            </Row>
            <PlanSummary plan={{ ...plan, notes: notesForOnePage(plan.notes) }} />
          </View>
        </TextScaleLimit>
      </PaletteContext>
    </View>
  );
}

const styles = StyleSheet.create({
  offScreen: { position: 'absolute', bottom: 0, left: -4 * PAGE_WIDTH, width: PAGE_WIDTH },
  page: { padding: space.xxl, gap: space.lg, backgroundColor: LIGHT.page },
});
