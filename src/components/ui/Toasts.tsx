import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { corner, space, target } from '../../theme/metrics';
import { themed } from '../../theme/themed';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

function ToastPill({ text }: { text?: string }) {
  useAnnouncement(text);
  return (
    <Row style={useStyles().pill}>
      <Icon name="tick" onSolid size={20} />
      <Text variant="strong" tone="accent" onSolid centered>
        {text}
      </Text>
    </Row>
  );
}

const CONFIG: ToastConfig = {
  success: ({ isVisible, text1 }) => isVisible && <ToastPill text={text1} />,
};

export function Toasts() {
  const topOffset = useSafeAreaInsets().top + target.main + space.sm;
  return <Toast config={CONFIG} topOffset={topOffset} visibilityTime={2000} />;
}

const useStyles = themed((colors) => ({
  pill: {
    maxWidth: '80%',
    borderWidth: 2,
    borderColor: colors.page,
    boxShadow: `0 4px 16px ${colors.scrim}`,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: corner.round,
    backgroundColor: colors.accent.solid,
  },
}));
