import { ActivityIndicator } from 'react-native';

const ICON_SIZED = { width: 16, height: 16, transform: [{ scale: 0.7 }] };

export const Spinner = ({ color }: { color: string }) => (
  <ActivityIndicator aria-hidden color={color} style={ICON_SIZED} />
);
