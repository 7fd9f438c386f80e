import { createSlice } from '@reduxjs/toolkit';
import { signedIn } from './session';

/** The one short message that floats over the app. */
export const flashSlice = createSlice({
  name: 'flash',
  initialState: null,
  reducers: { flashed: (_, { payload }) => payload, flashEnded: () => null },
  extraReducers: (builder) => builder.addCase(signedIn, () => null),
});

export const { flashed, flashEnded } = flashSlice.actions;
export const selectFlash = (state) => state.flash;
