import { combineSlices, configureStore, type EnhancedStore } from '@reduxjs/toolkit';

import { captureSlice } from './captureSlice';
import { networkSlice } from './networkSlice';
import { recordListSlice } from './recordListSlice';

const rootReducer = combineSlices(captureSlice, networkSlice, recordListSlice);

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = EnhancedStore<RootState>['dispatch'];

/** The store holds screen state only. SQLite holds everything that outlives a launch. */
export function createStore(): EnhancedStore<RootState> {
  return configureStore({ reducer: rootReducer });
}
