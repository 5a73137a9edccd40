import type { ReactNode } from 'react';
import type { Tint } from '../../styles/theme';
import { Button } from '../Button';
import { Card } from '../Card';
import type { IconName } from '../Icon';
import { IconBadge } from '../IconBadge';
import { Label } from '../Label';
import { styles } from './styles';

interface Props {
  title: string;
  body: string;
  icon?: IconName;
  tint?: Tint;
  /** A drawing in place of the icon. */
  picture?: ReactNode;
  action?: { label: string; onPress(): void; testID?: string };
  /** Below the button. */
  children?: ReactNode;
  testID?: string;
}

export function EmptyState({
  title,
  body,
  icon,
  tint = 'green',
  picture,
  action,
  children,
  testID,
}: Props) {
  return (
    <Card testID={testID} style={styles.card}>
      {picture ?? (icon && <IconBadge icon={icon} tint={tint} size={56} />)}
      <Label
        role="heading"
        aria-level={2}
        variant="heading"
        align="center"
        style={styles.title}>
        {title}
      </Label>
      <Label variant="small" tone="secondary" align="center">
        {body}
      </Label>
      {action && <Button {...action} style={styles.button} />}
      {children}
    </Card>
  );
}
