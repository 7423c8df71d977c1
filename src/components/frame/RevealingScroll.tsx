import { createContext, useEffect, useRef, useState, type PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { space } from '../../theme/metrics';

/** Scrolls a view into sight, and again whenever the keyboard resizes the page. Null lets it go. */
export const KeepInSight = createContext<(view: View | null) => void>(() => undefined);

/** Goes back to the top whenever `page` changes. */
export function RevealingScroll({ page, children }: PropsWithChildren<{ page?: unknown }>) {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const sight = useRef({ top: 0, height: 0, view: null as View | null });

  const [keepInSight] = useState(() => (view: View | null) => {
    sight.current.view = view;
    if (!content.current) return;
    view?.measureLayout(content.current, (_x, y, _width, height) => {
      const showingBottom = y + height + space.lg - sight.current.height;
      const top = Math.min(y - space.lg, Math.max(sight.current.top, showingBottom));
      if (top !== sight.current.top) scroll.current?.scrollTo({ y: top });
    });
  });

  useEffect(() => {
    if (sight.current.top > 0) scroll.current?.scrollTo({ y: 0, animated: false });
  }, [page]);

  return (
    <ScrollView
      ref={scroll}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        sight.current.top = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        sight.current.height = nativeEvent.layout.height;
        keepInSight(sight.current.view);
      }}
      contentContainerStyle={styles.grow}
    >
      <View ref={content} collapsable={false} style={pageStyle}>
        <KeepInSight value={keepInSight}>{children}</KeepInSight>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  page: { flexGrow: 1, padding: space.lg, gap: space.md },
});

export const pageStyle = styles.page;
