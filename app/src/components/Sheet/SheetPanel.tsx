import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../../styles/theme';
import { IconButton } from '../IconButton';
import { Label, PINNED_TEXT_SCALE } from '../Label';
import { styles } from './styles';

export interface SheetPanelProps {
  title: string;
  onClose(): void;
  /** Takes the full height, for content that scrolls itself. */
  tall?: boolean;
  children: ReactNode;
  testID?: string;
}

/** The scrim and the panel, also for a screen that is presented as a sheet. */
export function SheetPanel({
  title,
  onClose,
  tall,
  children,
  testID,
}: SheetPanelProps) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.scrim, { paddingTop: top + space.xxl }]}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onClose}
        style={styles.outside}
      />
      <View
        testID={testID}
        accessibilityViewIsModal
        onAccessibilityEscape={onClose}
        style={[
          styles.panel,
          tall && styles.tall,
          { paddingBottom: bottom + space.lg },
        ]}>
        <View style={styles.top}>
          <Label
            role="heading"
            variant="title"
            maxFontSizeMultiplier={PINNED_TEXT_SCALE}
            style={styles.title}>
            {title}
          </Label>
          <IconButton
            variant="plain"
            icon="close"
            label={t('close')}
            onPress={onClose}
          />
        </View>
        {tall ? (
          <View style={[styles.content, styles.tall]}>{children}</View>
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}
