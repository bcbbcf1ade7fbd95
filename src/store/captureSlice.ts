import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface CaptureState {
  /** Ids of the camera records whose position fix is still pending. */
  locatingIds: string[];
  /** The user closed the draft recovery prompt without choosing. */
  isRecoveryPostponed: boolean;
}

const initialState: CaptureState = { locatingIds: [], isRecoveryPostponed: false };

export const captureSlice = createSlice({
  name: 'capture',
  initialState,
  reducers: {
    startLocating(state, action: PayloadAction<string>) {
      state.locatingIds.push(action.payload);
    },
    finishLocating(state, action: PayloadAction<string>) {
      state.locatingIds = state.locatingIds.filter((id) => id !== action.payload);
    },
    postponeRecovery(state) {
      state.isRecoveryPostponed = true;
    },
  },
});

export const { startLocating, finishLocating, postponeRecovery } = captureSlice.actions;
