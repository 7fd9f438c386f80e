import { createSlice } from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { online: true },
  reducers: { connectionChanged: (_, { payload: online }) => ({ online }) },
});

export const { connectionChanged } = connectionSlice.actions;
export const selectOnline = (state) => state.connection.online;
