import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Provider } from 'react-redux';
import type { AppStore } from './createStore';

interface Props {
  store: AppStore;
  children: ReactNode;
}

export const StoreProvider = ({ store, children }: Props) => (
  <Provider store={store}>
    <QueryClientProvider client={store.queryClient}>
      {children}
    </QueryClientProvider>
  </Provider>
);
