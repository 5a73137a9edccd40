import type { ReactNode } from 'react';
import { Card } from '../Card';
import { styles } from './styles';

/** A card of fields that belong together. */
export function FieldGroup({ children }: { children: ReactNode }) {
  return <Card style={styles.group}>{children}</Card>;
}
