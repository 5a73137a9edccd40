import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Copy } from '../sync/copy';
import { sessionEnded } from './session';

/** The server's records as of the last whole sync, or null before one. */
export const copySlice = createSlice({
  name: 'copy',
  initialState: null as Copy | null,
  reducers: {
    // Immer stops at a frozen object, which spares it a walk of every record.
    copyReplaced: (_state, { payload }: PayloadAction<Copy>) =>
      Object.freeze(payload),
  },
  extraReducers: builder => builder.addCase(sessionEnded, () => null),
});

export const { copyReplaced } = copySlice.actions;
