import type { ReactElement } from 'react';

export type Drawing = {
  id: string;
  /** What is seen, fully enough to answer from, without naming the answer. */
  alt: string;
  element: ReactElement;
};
