import type { Feature } from '../../domain/access/locks';
import { useLocked } from '../../store/entitlement';
import { Button, type ButtonProps } from '../ui/Button';

/** Stands for the id in the address of a record that has not been saved yet. */
export const NEW_RECORD = 'new';

export function NewRecordButton({ feature, ...button }: ButtonProps & { feature: Feature }) {
  return <Button {...button} icon={useLocked(feature) ? 'lock' : 'add'} />;
}
