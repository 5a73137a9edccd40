import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Label } from '../Label';
import { styles } from './styles';

export interface FieldWording {
  label: string;
  optional?: boolean;
  /** Below the input, until an error takes its place. */
  hint?: string;
  error?: string;
  /** The input's id. Its error has the same with `-error`. */
  testID?: string;
}

/** The label above an input, and the hint or error below it. */
export function Field({
  label,
  optional,
  hint,
  error,
  testID,
  children,
}: FieldWording & { children: ReactNode }) {
  const { t } = useTranslation('forms');
  return (
    <View style={styles.field}>
      <Label variant="small" weight="medium">
        {optional ? t('optional', { label }) : label}
      </Label>
      {children}
      {error ? (
        <Label
          role="alert"
          aria-live="polite"
          variant="caption"
          weight="medium"
          tone="danger"
          testID={testID && `${testID}-error`}>
          {error}
        </Label>
      ) : hint ? (
        <Label variant="caption" tone="secondary">
          {hint}
        </Label>
      ) : null}
    </View>
  );
}
