import type { StackParams, TabParams } from './routes';

type StackDestination = {
  [Name in keyof StackParams]: undefined extends StackParams[Name]
    ? { screen: Name; params?: StackParams[Name] }
    : { screen: Name; params: StackParams[Name] };
}[keyof StackParams];

/** Where a tap leads, as data: it can be stored, or wait for the navigator. */
export type Destination = StackDestination | { tab: keyof TabParams };
