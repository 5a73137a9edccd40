import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { StoreProvider } from '../src/store/StoreProvider';
import { signedInApp, type AppOptions } from './signedInApp';

/** Renders `ui` on the real store, signed in to the stand-in backend. */
export async function renderWithStore(ui: ReactElement, options?: AppOptions) {
  const app = await signedInApp(options);
  const { queryClient } = app.store;
  // React Query's timers for unused results would keep Jest from exiting.
  const { queries, mutations } = queryClient.getDefaultOptions();
  queryClient.setDefaultOptions({
    queries: { ...queries, gcTime: Infinity },
    mutations: { ...mutations, gcTime: Infinity },
  });
  const wrapper = ({ children }: { children: ReactNode }) => (
    <StoreProvider store={app.store}>{children}</StoreProvider>
  );
  return { ...app, ...render(ui, { wrapper }) };
}
