import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../../styles/theme';
import { Gradient } from '../Gradient';
import {
  Label,
  PINNED_TEXT_SCALE,
  TextScaleLimit,
  useTextScale,
} from '../Label';
import { SampleMark } from '../SampleMark';
import { styles } from './styles';

/** Room for the longest title, which an action must not break. */
const TITLE_WIDTH = 110;

interface Props {
  title: string;
  /** A small line above the title. */
  eyebrow?: string;
  /** At the right of the title. */
  action?: ReactNode;
  children?: ReactNode;
}

/** The gradient top of a tab. It runs under the status bar. */
export function TabHeader({ title, eyebrow, action, children }: Props) {
  const { top } = useSafeAreaInsets();
  const minWidth = TITLE_WIDTH * Math.min(useTextScale(), PINNED_TEXT_SCALE);
  return (
    <Gradient
      style={[
        styles.header,
        { paddingTop: Math.max(top + space.sm, space.gutter) },
      ]}>
      <TextScaleLimit.Provider value={PINNED_TEXT_SCALE}>
        <View style={styles.top}>
          <View style={[styles.titles, { minWidth }]}>
            {eyebrow ? (
              <Label
                variant="caption"
                weight="medium"
                tone="secondaryOnGradient">
                {eyebrow}
              </Label>
            ) : (
              <SampleMark />
            )}
            <Label role="heading" variant="title">
              {title}
            </Label>
          </View>
          <View style={styles.action}>{action}</View>
        </View>
      </TextScaleLimit.Provider>
      {children}
    </Gradient>
  );
}
