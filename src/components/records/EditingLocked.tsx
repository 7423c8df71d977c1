import type { Feature } from '../../domain/access/locks';
import { useLocked } from '../../store/entitlement';
import { UnlockButton } from '../account/UnlockButton';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

export function EditingLocked({ feature }: { feature: Feature }) {
  if (!useLocked(feature)) return null;
  return (
    <Card look="tinted">
      <Text>This record is yours to keep. Editing it needs Pro.</Text>
      <UnlockButton feature={feature} />
    </Card>
  );
}
