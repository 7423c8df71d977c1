import { useState } from 'react';
import type { Feature } from '../domain/access/locks';
import { useLocked } from '../store/entitlement';

/** A form that was open when the trial ended stays open until its save calls `release`. */
export function useFormLock(feature: Feature) {
  const locked = useLocked(feature);
  const [heldOpen, setHeldOpen] = useState(!locked);
  if (!locked && !heldOpen) setHeldOpen(true);
  return { locked: locked && !heldOpen, release: () => setHeldOpen(false) };
}
