import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../../styles/theme';
import { Gradient } from '../Gradient';
import { Label, PINNED_TEXT_SCALE, useTextScale } from '../Label';
import { styles } from './styles';

interface Props {
  title: string;
  body?: string;
  /** Above the title: a picture, or which step this is. */
  lead?: ReactNode;
  children: ReactNode;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
  /** False for content that scrolls itself. */
  scroll?: boolean;
}

/** A step of sign-in or onboarding. */
export function WelcomePage({
  title,
  body,
  lead,
  children,
  footer,
  scroll = true,
}: Props) {
  const { top, bottom } = useSafeAreaInsets();
  // A top that never scrolls away must leave room below it at large text sizes.
  const compact = useTextScale() > PINNED_TEXT_SCALE && !scroll;
  const content = (
    <>
      <Gradient style={[styles.top, { paddingTop: top + space.xl }]}>
        {lead}
        <Label
          role="heading"
          variant={compact ? 'subheading' : 'title'}
          align="center">
          {title}
        </Label>
        {body && !compact ? (
          <Label
            variant="small"
            weight="medium"
            tone="secondaryOnGradient"
            align="center"
            style={styles.body}>
            {body}
          </Label>
        ) : null}
      </Gradient>
      <View style={[styles.content, !scroll && styles.fill]}>{children}</View>
    </>
  );
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      {scroll ? (
        <ScrollView keyboardShouldPersistTaps="handled">{content}</ScrollView>
      ) : (
        content
      )}
      <View style={[styles.footer, { paddingBottom: bottom + space.md }]}>
        {footer}
      </View>
    </KeyboardAvoidingView>
  );
}
