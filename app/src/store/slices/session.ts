import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type EndReason = 'signOut' | 'expired' | 'deleted';

interface SessionState {
  status: 'starting' | 'signedOut' | 'signedIn';
  userId: string | null;
  /** The account is a demo server's sample data. */
  sample: boolean;
  /** Delete-all was sent, and its outcome is not known yet. */
  deleting: boolean;
  endedBy: EndReason | null;
}

const initialState: SessionState = {
  status: 'starting',
  userId: null,
  sample: false,
  deleting: false,
  endedBy: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionOpened: (
      _state,
      {
        payload,
      }: PayloadAction<{ userId: string; sample: boolean; deleting: boolean }>,
    ) => ({ ...initialState, ...payload, status: 'signedIn' as const }),
    sessionEnded: (_state, { payload }: PayloadAction<EndReason | null>) => ({
      ...initialState,
      status: 'signedOut' as const,
      endedBy: payload,
    }),
    deletingChanged(state, { payload }: PayloadAction<boolean>) {
      state.deleting = payload;
    },
  },
});

export const { sessionOpened, sessionEnded, deletingChanged } =
  sessionSlice.actions;
