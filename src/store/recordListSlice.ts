import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { RecordSortOrder } from '../../types/models';

interface RecordListState {
  sortOrder: RecordSortOrder;
}

const initialState: RecordListState = { sortOrder: 'time' };

export const recordListSlice = createSlice({
  name: 'recordList',
  initialState,
  reducers: {
    setSortOrder(state, action: PayloadAction<RecordSortOrder>) {
      state.sortOrder = action.payload;
    },
  },
});

export const { setSortOrder } = recordListSlice.actions;
