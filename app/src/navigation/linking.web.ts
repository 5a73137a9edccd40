import {
  findFocusedRoute,
  type LinkingOptions,
} from '@react-navigation/native';
import type { StackParams } from '../config/routes';

/**
 * Makes the browser's Back and Forward move between screens. The address names
 * the screen alone, so no id or amount reaches the browser's history, and
 * every address opens on Home.
 */
export const linking: LinkingOptions<StackParams> = {
  prefixes: [],
  getPathFromState(state) {
    const name = findFocusedRoute(state)?.name ?? 'Home';
    return ['Tabs', 'Home'].includes(name) ? '/' : `/?screen=${name}`;
  },
  getStateFromPath: () => undefined,
};
