import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { LIGHT, type Palette } from './palette';

export const PaletteContext = createContext(LIGHT);
export const usePalette = () => useContext(PaletteContext);

/** How far the system's text size may enlarge text here. Pinned bars allow less than content. */
export const TextScaleLimit = createContext(2);
export const PINNED_TEXT_SCALE = 1.25;

/** A stylesheet that follows the palette, as a hook. Each palette's sheet is built once. */
export function themed<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Palette) => Styles,
) {
  const sheets = new Map<Palette, Styles>();
  const sheetFor = (colors: Palette) => {
    const sheet = sheets.get(colors) ?? StyleSheet.create(build(colors));
    sheets.set(colors, sheet);
    return sheet;
  };
  return function useStyles() {
    return sheetFor(usePalette());
  };
}
