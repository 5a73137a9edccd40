import type { LinkingOptions } from '@react-navigation/native';
import type { StackParams } from '../config/routes';

/** No link opens the app on a phone. */
export const linking: LinkingOptions<StackParams> | undefined = undefined;
