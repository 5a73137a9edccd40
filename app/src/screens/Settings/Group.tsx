import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { SectionTitle } from '../../components/SectionTitle';

export function Group({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}) {
  return (
    <>
      <SectionTitle small title={title} />
      <Card flush>{children}</Card>
    </>
  );
}
