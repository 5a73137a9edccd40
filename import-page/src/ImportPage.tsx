import { Refusal } from '@pit/core/refusal';
import type { Session } from '@pit/core/schemas/account';
import {
  MutationCache,
  QueryCache,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import { useState } from 'react';
import { call } from './api';
import { Importer } from './Importer';
import { SignIn } from './SignIn';
import { useEditGuard } from './useEditGuard';

function createClient(onSessionEnd: () => void): QueryClient {
  const onError = (error: Error) => {
    if (error instanceof Refusal && error.status === 401) {
      onSessionEnd();
    }
  };
  return new QueryClient({
    queryCache: new QueryCache({ onError }),
    mutationCache: new MutationCache({ onError }),
    defaultOptions: {
      queries: { retry: false, networkMode: 'always', gcTime: 0 },
      mutations: { networkMode: 'always' },
    },
  });
}

/** The token stays in memory, so closing the tab leaves nothing behind. */
export function ImportPage() {
  const [session, setSession] = useState<Session | null>(null);
  const [ended, setEnded] = useState(false);
  const [client] = useState(() => createClient(() => setEnded(true)));
  const guard = useEditGuard();
  const signedIn = session && !ended;

  const signOut = () => {
    // The page forgets the token even when the server cannot be told.
    call('/auth/sign-out', { token: session?.token, body: {} }).catch(
      () => null,
    );
    setSession(null);
  };

  return (
    <QueryClientProvider client={client}>
      <header className="banner">
        <div className="column spread">
          <div className="stack tight">
            <p>Passive Income Tracker</p>
            <h1>Import holdings</h1>
          </div>
          {signedIn && (
            <button onClick={() => guard.discarding(signOut)}>Sign out</button>
          )}
        </div>
      </header>
      <main className="column">
        {!signedIn && (
          <SignIn
            expired={Boolean(session)}
            onSignIn={opened => {
              setSession(opened);
              setEnded(false);
            }}
          />
        )}
        {/* Only hidden when the session ends, so the same user keeps their edits. */}
        {session && (
          <div hidden={ended}>
            <Importer key={session.userId} session={session} guard={guard} />
          </div>
        )}
      </main>
    </QueryClientProvider>
  );
}
