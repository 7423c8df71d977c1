import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Paywall } from '../../components/account/Paywall';
import { Screen } from '../../components/frame/Screen';
import { Placeholder } from '../../components/ui/Placeholder';
import type { Feature } from '../../domain/access/locks';
import { useEntitlement } from '../../store/entitlement';

export function UpgradeScreen({ route }: StaticScreenProps<{ feature?: Feature } | undefined>) {
  const navigation = useNavigation();
  const { state } = useEntitlement().entitlement;
  const [stateOnArrival] = useState(state);
  const upgraded = state !== 'free' && state !== stateOnArrival;

  useEffect(() => {
    if (upgraded) navigation.goBack();
  }, [navigation, upgraded]);

  if (state !== 'pro') return <Paywall feature={route.params?.feature} />;
  return (
    <Screen title="HookReady Pro">
      <Placeholder
        icon="pro"
        title="You have Pro"
        detail="Every question and tool is yours for good."
      />
    </Screen>
  );
}
