// Stands in for react-native-screens, which the tab navigator draws its tabs with.
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

const styles = StyleSheet.create({
  // Unlike `display: none`, this keeps the layout for when the tab comes back.
  behind: { contentVisibility: 'hidden' } as ViewStyle,
});

export const screensEnabled = () => true;

export const ScreenContainer = ({ style, children }: ViewProps) => (
  <View style={style}>{children}</View>
);

/** Drops `pointerEvents`, since a change of it restyles every element inside. */
export const Screen = ({
  activityState,
  style,
  children,
}: ViewProps & { activityState: number }) => (
  <View style={[style, activityState === 0 && styles.behind]}>{children}</View>
);
