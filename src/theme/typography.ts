import { PixelRatio, Platform, StyleSheet } from 'react-native';

export const FONT_FILES = {
  'Inter-Regular': require('../../assets/fonts/Inter-Regular.ttf') as number,
  'Inter-SemiBold': require('../../assets/fonts/Inter-SemiBold.ttf') as number,
  'Inter-Bold': require('../../assets/fonts/Inter-Bold.ttf') as number,
};

const inter = (weight: 'Regular' | 'SemiBold' | 'Bold', fontSize: number, lineHeight: number) => ({
  fontFamily: `Inter-${weight}`,
  fontSize,
  lineHeight,
});

export const typography = StyleSheet.create({
  display: { ...inter('Bold', 30, 36), letterSpacing: -0.6 },
  title: { ...inter('Bold', 22, 28), letterSpacing: -0.3 },
  heading: { ...inter('Bold', 18, 24), letterSpacing: -0.2 },
  strong: inter('SemiBold', 16, 23),
  body: inter('Regular', 16, 23),
  label: inter('SemiBold', 14, 20),
  small: inter('Regular', 14, 20),
  caption: inter('SemiBold', 12, 16),
  overline: { ...inter('Bold', 12, 16), letterSpacing: 0.8, textTransform: 'uppercase' },
});

/** Android limits a font's scale but not its line height's, so that is scaled down to match. */
export function lineHeightWithin(scaleLimit: number, variant: keyof typeof typography) {
  const excess = Platform.OS === 'android' ? PixelRatio.getFontScale() / scaleLimit : 1;
  return excess > 1 && { lineHeight: typography[variant].lineHeight / excess };
}
