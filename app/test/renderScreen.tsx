import type { ComponentType } from 'react';
import { renderStack, type StackOptions } from './renderStack';

export const renderScreen = (Screen: ComponentType, options?: StackOptions) =>
  renderStack({ Screen }, 'Screen', options);
