import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  donut: { alignItems: 'center', justifyContent: 'center' },
  centre: { position: 'absolute', alignItems: 'center', width: 150 },
});
