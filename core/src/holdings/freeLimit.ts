import { isTradable, type Holding } from '../schemas/holding';

/** What the free limit counts: undeleted stocks, funds and coins. */
export const countTradables = (
  holdings: readonly Pick<Holding, 'type' | 'deletedAt'>[],
): number =>
  holdings.filter(({ type, deletedAt }) => !deletedAt && isTradable(type))
    .length;
