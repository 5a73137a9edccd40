import type { ScreenGroup } from './screenGroup';

export const proScreens: ScreenGroup = {};
