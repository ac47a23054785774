import { Children, type ReactNode } from 'react';
import { useIsTextLarge } from '../layout/large-text';
import { Column, Row } from '../layout/layout';

/** Buttons of equal width, with the main one last. */
export function ButtonRow({ children }: { children: ReactNode }) {
  if (useIsTextLarge()) return <Column gap="sm">{children}</Column>;

  return (
    <Row gap="sm">
      {Children.map(children, (button) => button && <Column grow>{button}</Column>)}
    </Row>
  );
}
