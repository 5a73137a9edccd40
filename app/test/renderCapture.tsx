import type { ComponentType } from 'react';
import { renderScreen } from './renderScreen';
import type { StackOptions } from './renderStack';

export const quotaWith = (remaining: number) => ({
  month: '2026-11',
  screenshots: { limit: 100, remaining },
  notes: { limit: 10, remaining: 10 },
  questions: { limit: 200, remaining: 200 },
});

/** Opens a screen of screenshot or voice entry, with a full quota. */
export const renderCapture = (
  Screen: ComponentType,
  options: StackOptions = {},
) =>
  renderScreen(Screen, {
    ...options,
    routes: {
      'GET /quota': () => ({ quota: quotaWith(100) }),
      ...options.routes,
    },
  });
