import { useNavigation } from '@react-navigation/native';
import type { Feature } from '../../domain/access/locks';
import { Button } from '../ui/Button';

export function UnlockButton({ feature }: { feature: Feature }) {
  const navigation = useNavigation();
  return (
    <Button
      label="Unlock with Pro"
      icon="lock"
      onPress={() => navigation.navigate('Upgrade', { feature })}
    />
  );
}
