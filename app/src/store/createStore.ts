import { configureStore } from '@reduxjs/toolkit';
import { QueryClient } from '@tanstack/react-query';
import type { Services } from './services';
import { createSessions, type Sessions } from './session/sessions';
import { reducer } from './state';

/** What every thunk receives. */
export interface Extra {
  sessions: () => Sessions;
}

export function createStore(services: Services) {
  const queryClient = new QueryClient({
    defaultOptions: {
      // A local server answers while the browser believes itself offline.
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always' },
    },
  });
  const extraArgument: Extra = { sessions: () => sessions };
  const store = configureStore({
    reducer,
    // The checks walk every record on every action; the tools would show them.
    middleware: defaults =>
      defaults({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      }),
    devTools: false,
  });
  const sessions = createSessions(store, services, () => queryClient.clear());
  return { ...store, queryClient };
}

export type AppStore = ReturnType<typeof createStore>;
