import { CommonActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { Destination } from '../config/destination';

export const actionFor = (to: Destination) =>
  'tab' in to
    ? CommonActions.navigate('Tabs', { screen: to.tab }, { pop: true })
    : CommonActions.navigate(to.screen, to.params);

export function useOpen() {
  const navigation = useNavigation();
  return useCallback(
    (to: Destination) => navigation.dispatch(actionFor(to)),
    [navigation],
  );
}
