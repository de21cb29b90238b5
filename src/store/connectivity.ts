import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const connectivitySlice = createSlice({
  initialState: { isConnected: true },
  name: 'connectivity',
  reducers: {
    setConnected: (_, { payload }: PayloadAction<boolean>) => ({ isConnected: payload }),
  },
});

export const connectivityActions = connectivitySlice.actions;
