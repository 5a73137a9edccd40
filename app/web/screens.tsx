// Stands in for react-native-screens, which the tab navigator draws its tabs with.
import { useEffect, useState } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { afterPaint } from '../src/services/afterPaint';

const styles = StyleSheet.create({
  // Unlike `display: none`, this keeps the layout for when the tab comes back.
  behind: { contentVisibility: 'hidden' } as ViewStyle,
});

export const screensEnabled = () => true;

export const ScreenContainer = ({ style, children }: ViewProps) => (
  <View style={style}>{children}</View>
);

/** How long a tab that is drawn ahead takes to fill its list. */
const FILLED_MS = 1000;

/** True for one frame, in which a new tab is painted under the current one. */
function useFirstPaint() {
  const [painting, setPainting] = useState(false);
  useEffect(() => {
    const timer = setTimeout(setPainting, FILLED_MS, true);
    return () => clearTimeout(timer);
  }, []);
  useEffect(() => {
    if (painting) {
      void afterPaint().then(() => setPainting(false));
    }
  }, [painting]);
  return painting;
}

/** Drops `pointerEvents`, since a change of it restyles every element inside. */
export function Screen({
  activityState,
  style,
  children,
}: ViewProps & { activityState: number }) {
  const behind = !useFirstPaint() && activityState === 0;
  return <View style={[style, behind && styles.behind]}>{children}</View>;
}
