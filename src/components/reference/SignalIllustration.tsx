import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import signalArt from '../../data/signalArt.json';
import { drawingOf, drawingPanel } from './Drawing';

/** Drawn in the same frame as its words, where an image would arrive a moment after them. */
export function SignalIllustration({ id }: { id: string }) {
  return (
    <View accessible role="img" aria-label={drawingOf(id).alt} style={drawingPanel}>
      <SvgXml xml={signalArt[id as keyof typeof signalArt]} width="100%" height="100%" />
    </View>
  );
}
