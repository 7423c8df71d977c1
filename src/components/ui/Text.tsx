import { useContext } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import type { Tone } from '../../theme/palette';
import { TextScaleLimit, usePalette } from '../../theme/themed';
import { lineHeightWithin, typography } from '../../theme/typography';

type Props = TextProps & {
  variant?: keyof typeof typography;
  tone?: Tone;
  /** The text stands on the tone's solid color. */
  onSolid?: boolean;
  figures?: boolean;
  centered?: boolean;
  /** Takes the rest of its row, and wraps in it. */
  fill?: boolean;
};

export function Text({ variant = 'body', tone, onSolid, figures, centered, fill, ...rest }: Props) {
  const colors = usePalette();
  const scaleLimit = Math.min(useContext(TextScaleLimit), rest.maxFontSizeMultiplier ?? Infinity);
  return (
    <NativeText
      {...rest}
      maxFontSizeMultiplier={scaleLimit}
      style={[
        typography[variant],
        lineHeightWithin(scaleLimit, variant),
        figures && styles.figures,
        centered && styles.centered,
        fill && styles.fill,
        { color: tone ? colors[tone][onSolid ? 'onSolid' : 'ink'] : colors.text },
        rest.style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  figures: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center', flexShrink: 1 },
  fill: { flex: 1 },
});
