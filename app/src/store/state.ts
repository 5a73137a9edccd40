import { combineSlices, type Store } from '@reduxjs/toolkit';
import { copySlice } from './slices/copy';
import { deviceSlice } from './slices/device';
import { queueSlice } from './slices/queue';
import { sessionSlice } from './slices/session';

export const reducer = combineSlices(
  sessionSlice,
  deviceSlice,
  copySlice,
  queueSlice,
);

export type RootState = ReturnType<typeof reducer>;

export type StateStore = Store<RootState>;
