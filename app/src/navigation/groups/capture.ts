import type { ScreenGroup } from './screenGroup';

export const captureScreens: ScreenGroup = {};
