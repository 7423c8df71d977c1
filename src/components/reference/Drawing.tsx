import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { drawingFiles } from '../../data/drawingFiles';
import { corner } from '../../theme/metrics';
import { LIGHT } from '../../theme/palette';

/** The content check proves that every id in use names a drawing. */
export const drawingOf = (id: string) => drawingFiles[id as keyof typeof drawingFiles];

/** A captioned drawing needs no description of its own. */
export function Drawing({ id, captioned }: { id: string; captioned?: boolean }) {
  const { file, alt } = drawingOf(id);
  return (
    // Keyed, so that the last question's picture never shows under the next one's stem.
    <Image
      key={id}
      source={file}
      accessible={!captioned}
      accessibilityLabel={captioned ? '' : alt}
      contentFit="contain"
      style={drawingPanel}
    />
  );
}

const styles = StyleSheet.create({
  panel: {
    width: '100%',
    maxWidth: 420,
    maxHeight: 315,
    aspectRatio: 4 / 3,
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: corner.card,
    backgroundColor: LIGHT.panel,
  },
});

export const drawingPanel = styles.panel;
