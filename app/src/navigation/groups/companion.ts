import type { ScreenGroup } from './screenGroup';

export const companionScreens: ScreenGroup = {};
