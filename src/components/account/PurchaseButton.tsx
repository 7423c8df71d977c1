import type { Purchase, PurchaseAction } from '../../hooks/usePurchase';
import { Button, type ButtonProps } from '../ui/Button';

const LABELS: Record<PurchaseAction, string> = {
  startTrial: 'Start 3-day trial',
  buyLifetime: 'Buy lifetime',
  restore: 'Restore purchases',
};

type Props = Pick<ButtonProps, 'kind'> & {
  action: PurchaseAction;
  purchase: Purchase;
  price?: string | null;
};

export function PurchaseButton({ action, purchase, price, kind }: Props) {
  return (
    <Button
      label={price ? `${LABELS[action]} · ${price}` : LABELS[action]}
      kind={kind}
      busy={purchase.busy === action}
      disabled={purchase.busy !== null}
      onPress={() => purchase.run(action)}
    />
  );
}
