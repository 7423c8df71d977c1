export type Tone = 'neutral' | 'accent' | 'green' | 'yellow' | 'red';

/** Ink reads on the page and on its tint; onSolid reads on solid. */
type ToneColors = { ink: string; tint: string; solid: string; onSolid: string };

export type Palette = Record<Tone, ToneColors> &
  Record<'page' | 'card' | 'panel' | 'line' | 'outline' | 'text' | 'scrim', string>;

export const LIGHT: Palette = {
  page: '#FFFFFF',
  card: '#FFFFFF',
  panel: '#F4F7FB',
  line: '#DFE5EE',
  outline: '#8591A5',
  text: '#14213A',
  scrim: 'rgba(13, 20, 32, 0.55)',
  neutral: { ink: '#556074', tint: '#EEF2F7', solid: '#EEF2F7', onSolid: '#14213A' },
  accent: { ink: '#1259C3', tint: '#EAF1FC', solid: '#1259C3', onSolid: '#FFFFFF' },
  green: { ink: '#13733F', tint: '#E6F5EC', solid: '#13733F', onSolid: '#FFFFFF' },
  yellow: { ink: '#7A5000', tint: '#FFF3CC', solid: '#FFC933', onSolid: '#2B1D00' },
  red: { ink: '#B42323', tint: '#FDECEC', solid: '#B42323', onSolid: '#FFFFFF' },
};

export const DARK: Palette = {
  page: '#0D1420',
  card: '#151E2D',
  panel: '#1B2637',
  line: '#2B394F',
  outline: '#6B7A92',
  text: '#EDF1F7',
  scrim: 'rgba(0, 0, 0, 0.7)',
  neutral: { ink: '#A5B0C2', tint: '#222F43', solid: '#222F43', onSolid: '#EDF1F7' },
  accent: { ink: '#8DB9FF', tint: '#172B4A', solid: '#2268D6', onSolid: '#FFFFFF' },
  green: { ...LIGHT.green, ink: '#6FD69B', tint: '#12301F' },
  yellow: { ...LIGHT.yellow, ink: '#F5CB5C', tint: '#362B0C' },
  red: { ...LIGHT.red, ink: '#FF9B9B', tint: '#3D1719' },
};
