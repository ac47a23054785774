import type { ReactNode } from 'react';
import { Card } from '../../ui/layout/card';
import { Heading } from '../../ui/text/text';

export function ReviewCard({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Card role="region" aria-label={title}>
      <Heading>{title}</Heading>
      {children}
    </Card>
  );
}
