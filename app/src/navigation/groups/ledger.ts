import type { ScreenGroup } from './screenGroup';

export const ledgerScreens: ScreenGroup = {};
