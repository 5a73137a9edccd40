import type { ScreenGroup } from './screenGroup';

export const settingsScreens: ScreenGroup = {};
