import type { ScreenGroup } from './screenGroup';

export const overviewScreens: ScreenGroup = {};
