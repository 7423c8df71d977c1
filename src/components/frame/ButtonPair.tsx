import { Children, type PropsWithChildren } from 'react';
import { Row, Stack } from '../ui/Layout';

/** A footer's controls side by side, in equal shares. */
export function ButtonPair({ children }: PropsWithChildren) {
  return <Row>{Children.map(children, (child) => child && <Stack fill>{child}</Stack>)}</Row>;
}
