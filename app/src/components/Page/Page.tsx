import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../../styles/theme';
import { Gradient } from '../Gradient';
import { IconButton } from '../IconButton';
import { Label, PINNED_TEXT_SCALE, TextScaleLimit } from '../Label';
import { SampleMark } from '../SampleMark';
import { styles } from './styles';

interface Props {
  title: string;
  children: ReactNode;
  /** At the right of the bar. */
  action?: ReactNode;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
  /** The gradient behind the bar and the first card. */
  gradient?: boolean;
  /** False for content that scrolls and pads itself, such as a long list. */
  scroll?: boolean;
  onBack?(): void;
  testID?: string;
}

/** A screen of the stack. */
export function Page({
  title,
  children,
  action,
  footer,
  gradient,
  scroll = true,
  onBack,
  testID,
}: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      testID={testID}
      style={styles.page}>
      {gradient && (
        <Gradient style={[styles.gradient, { height: top + 190 }]} />
      )}
      <View style={[styles.bar, { marginTop: top }]}>
        <IconButton
          icon="chevron-left"
          label={t('back')}
          onPress={onBack ?? (() => navigation.goBack())}
        />
        <View style={styles.titles}>
          <Label
            role="heading"
            weight="semiBold"
            align="center"
            numberOfLines={2}
            maxFontSizeMultiplier={PINNED_TEXT_SCALE}
            style={styles.title}>
            {title}
          </Label>
          <SampleMark />
        </View>
        <View style={styles.action}>{action}</View>
      </View>
      {scroll ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            { paddingBottom: space.xl + (footer ? 0 : bottom) },
          ]}>
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer ? (
        <View style={[styles.footer, { paddingBottom: space.md + bottom }]}>
          <TextScaleLimit value={PINNED_TEXT_SCALE}>{footer}</TextScaleLimit>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}
