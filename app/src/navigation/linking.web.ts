import type { LinkingOptions } from '@react-navigation/native';
import type { StackParams } from '../config/routes';

/**
 * Makes the browser's Back and Forward move between screens. The address stays
 * the same, so no id or amount reaches the browser's history.
 */
export const linking: LinkingOptions<StackParams> = {
  prefixes: [],
  getPathFromState: () => '/',
  getStateFromPath: () => undefined,
};
