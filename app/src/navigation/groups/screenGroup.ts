import type { ComponentType } from 'react';
import type { StackParams, TabParams } from '../../config/routes';

type ScreenName = Exclude<keyof StackParams | keyof TabParams, 'Tabs'>;

/** A feature's screens. Each loads when it is first needed. */
export type ScreenGroup = Partial<
  Record<
    ScreenName,
    {
      load(): Promise<ComponentType>;
      /** Drawn over the screen below it, which shows through. */
      sheet?: boolean;
    }
  >
>;
