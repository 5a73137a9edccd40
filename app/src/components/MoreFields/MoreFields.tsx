import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Label } from '../Label';
import { Tappable } from '../Tappable';
import { styles } from './styles';

interface Props {
  /** What is inside, in a few words. */
  summary: string;
  /** Unfolds it, so that no error is hidden. */
  hasError: boolean;
  children: ReactNode;
}

/** Rarely used fields, folded away. */
export function MoreFields({ summary, hasError, children }: Props) {
  const { t } = useTranslation('forms');
  const [open, setOpen] = useState(false);
  if (hasError && !open) {
    setOpen(true);
  }
  return (
    <Card flush>
      <Tappable
        aria-expanded={open}
        testID="more-fields"
        onPress={() => setOpen(!open)}
        style={styles.bar}>
        <View style={styles.texts}>
          <Label weight="medium">{t('more')}</Label>
          <Label variant="caption" tone="secondary">
            {summary}
          </Label>
        </View>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} />
      </Tappable>
      {open && <View style={styles.fields}>{children}</View>}
    </Card>
  );
}
