import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Swiper from 'react-native-deck-swiper';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ProOnly } from '../../components/account/Paywall';
import { ButtonPair } from '../../components/frame/ButtonPair';
import { Screen } from '../../components/frame/Screen';
import { FlipCard, FlipProvider } from '../../components/reference/FlipCard';
import { Button } from '../../components/ui/Button';
import { Tag } from '../../components/ui/Tag';
import signals from '../../data/signals.json';
import { shuffled } from '../../domain/random';
import { space } from '../../theme/metrics';

function Flashcards() {
  const [cards] = useState(() => shuffled(Math.random, signals));
  const deck = useRef<Swiper<(typeof cards)[number]>>(null);
  const [index, setIndex] = useState(0);
  const [flippedId, setFlippedId] = useState<string | null>(null);
  const flip = () => setFlippedId(flippedId ? null : (cards[index]?.id ?? null));
  const wrapped = (place: number) => (place + cards.length) % cards.length;

  function arriveAt(place: number) {
    setIndex(wrapped(place));
    setFlippedId(null);
  }

  function step(by: number) {
    deck.current?.jumpToCardIndex(wrapped(index + by));
    arriveAt(index + by);
  }

  return (
    <Screen
      title="Flashcards"
      fixed
      actions={<Tag label={`${index + 1} of ${cards.length}`} />}
      footer={
        <>
          <Button label="Flip" onPress={flip} />
          <ButtonPair>
            <Button label="Previous" kind="outline" onPress={() => step(-1)} />
            <Button label="Next" kind="outline" onPress={() => step(1)} />
          </ButtonPair>
        </>
      }
    >
      <GestureHandlerRootView style={styles.table}>
        <View style={styles.deck}>
          <FlipProvider value={{ flippedId, flip }}>
            <Swiper
              ref={deck}
              cards={cards}
              keyExtractor={({ id }) => id}
              renderCard={(signal) => <FlipCard signal={signal} />}
              onSwipedLeft={(from) => arriveAt(from + 1)}
              onSwipedRight={(from) => arriveAt(from - 1)}
              goBackToPreviousCardOnSwipeRight
              infinite
              showSecondCard={false}
              verticalSwipe={false}
              horizontalThreshold={80}
              swipeAnimationDuration={200}
              backgroundColor="transparent"
              cardStyle={styles.card}
            />
          </FlipProvider>
        </View>
      </GestureHandlerRootView>
    </Screen>
  );
}

export const FlashcardsScreen = () => (
  <ProOnly feature="signalLessons">
    <Flashcards />
  </ProOnly>
);

const styles = StyleSheet.create({
  table: { flex: 1, justifyContent: 'center', overflow: 'hidden', padding: space.lg },
  deck: { flex: 1, maxHeight: 440 },
  // The deck would size its cards from the window, not from its parent.
  card: { top: 0, left: 0, width: '100%', height: '100%' },
});
