import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { space, target } from '../../theme/metrics';
import { themed } from '../../theme/themed';
import { IconButton } from '../ui/Button';
import { Text } from '../ui/Text';
import { Frame, type FrameProps } from './Frame';

type Props = Omit<FrameProps, 'header'> & {
  title: string;
  leading?: ReactNode;
  actions?: ReactNode;
  underTitle?: ReactNode;
  onBack?(): void;
};

/** A frame with a title bar: a large title in a tab, and Back everywhere else. */
export function Screen({ title, leading, actions, underTitle, onBack, ...frame }: Props) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { inTabs } = frame;
  const titleBar = (
    <View style={[styles.bar, inTabs && styles.tabBar]}>
      {inTabs ? (
        leading
      ) : (
        <IconButton icon="back" label="Back" onPress={onBack ?? navigation.goBack} />
      )}
      <Text variant={inTabs ? 'title' : 'heading'} role="heading" fill>
        {title}
      </Text>
      {actions}
    </View>
  );
  return (
    <Frame
      {...frame}
      header={
        <View style={styles.header}>
          {titleBar}
          {underTitle}
        </View>
      }
    />
  );
}

const useStyles = themed((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: target.main,
    paddingRight: space.sm,
  },
  header: { borderBottomWidth: 1, borderColor: colors.line },
  tabBar: { paddingLeft: space.lg, gap: space.sm },
}));
