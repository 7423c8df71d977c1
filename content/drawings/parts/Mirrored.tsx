import type { ReactNode } from 'react';

/** Draws its children and their reflection about x = 0. */
export function Mirrored({ children }: { children: ReactNode }) {
  return (
    <>
      {children}
      <g transform="scale(-1,1)">{children}</g>
    </>
  );
}
