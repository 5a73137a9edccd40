import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Entry } from '../queue/entry';
import { sessionEnded } from './session';

/** A mirror of the stored queue, or null until it has been read. */
export const queueSlice = createSlice({
  name: 'queue',
  initialState: null as Entry[] | null,
  reducers: {
    queueStored: (_state, { payload }: PayloadAction<Entry[]>) => payload,
  },
  extraReducers: builder => builder.addCase(sessionEnded, () => null),
});

export const { queueStored } = queueSlice.actions;
