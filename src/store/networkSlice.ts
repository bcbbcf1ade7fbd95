import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { NetworkFilter } from '../domain/network/filterConditions';

interface NetworkState {
  filtersBySurveyId: Record<string, NetworkFilter>;
  isListShown: boolean;
}

export const EMPTY_FILTER: NetworkFilter = {};

const initialState: NetworkState = { filtersBySurveyId: {}, isListShown: false };

export const networkSlice = createSlice({
  name: 'network',
  initialState,
  reducers: {
    setNetworkFilter(state, action: PayloadAction<{ surveyId: string; filter: NetworkFilter }>) {
      state.filtersBySurveyId[action.payload.surveyId] = action.payload.filter;
    },
    toggleNetworkList(state) {
      state.isListShown = !state.isListShown;
    },
  },
});

export const { setNetworkFilter, toggleNetworkList } = networkSlice.actions;
