import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../../theme/metrics';
import { PINNED_TEXT_SCALE, TextScaleLimit, themed } from '../../theme/themed';
import { Notice } from '../ui/Notice';
import { RevealingScroll } from './RevealingScroll';

export type FrameProps = PropsWithChildren<{
  header?: ReactNode;
  /** Pinned above the keyboard. */
  footer?: ReactNode;
  error?: string;
  /** The tab bar keeps clear of the home bar itself. */
  inTabs?: boolean;
  /** The content is a list or a deck that does its own scrolling. */
  fixed?: boolean;
  /** Scrolls back to the top when this changes. */
  page?: unknown;
}>;

// Under a small phone's keyboard, the field being typed in needs the header's room.
const CRAMPED_HEIGHT = 380;

export function Frame({ header, footer, error, inTabs, fixed, page, children }: FrameProps) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const [cramped, setCramped] = useState(false);
  const paddingBottom = inTabs ? 0 : bottom;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-paddingBottom}
      style={styles.frame}
    >
      <View
        role="main"
        style={[styles.frame, { paddingTop: top, paddingBottom }]}
        onLayout={({ nativeEvent: { layout } }) =>
          setCramped(layout.height > 0 && layout.height < CRAMPED_HEIGHT)
        }
      >
        <TextScaleLimit value={PINNED_TEXT_SCALE}>{!cramped && header}</TextScaleLimit>
        {fixed ? children : <RevealingScroll page={page}>{children}</RevealingScroll>}
        {(footer || error) && (
          <View style={styles.footer}>
            <TextScaleLimit value={PINNED_TEXT_SCALE}>
              {error && <Notice tone="red" text={error} />}
              {footer}
            </TextScaleLimit>
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themed((colors) => ({
  frame: { flex: 1, backgroundColor: colors.page },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
}));
