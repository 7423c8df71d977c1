import { StyleSheet, View } from 'react-native';
import type { Finding } from '../../domain/verdict';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { corner, space, target } from '../../theme/metrics';
import { usePalette } from '../../theme/themed';
import { Icon } from './Icon';
import { Text } from './Text';

/** Text in place of a finding says why there is no verdict. */
export function VerdictBanner({ finding }: { finding: Finding | string }) {
  const { verdict, title, detail }: Partial<Finding> =
    typeof finding === 'string' ? { title: finding } : finding;
  const tone = verdict ?? 'neutral';
  useAnnouncement(verdict && title);
  return (
    <View role="status" style={[styles.banner, { backgroundColor: usePalette()[tone].solid }]}>
      <Icon name={verdict ?? 'info'} tone={tone} onSolid size={26} />
      <View style={styles.words}>
        <Text variant="strong" tone={tone} onSolid>
          {title}
        </Text>
        {detail && (
          <Text variant="small" tone={tone} onSolid figures>
            {detail}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: target.main,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: corner.card,
  },
  words: { flex: 1 },
});
