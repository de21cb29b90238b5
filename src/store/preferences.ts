import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { PlainStorage } from '@/device/types';
import type { Language } from '@/i18n';

const STORAGE_KEY = 'preferences';

export type Preferences = { language: 'system' | Language; theme: 'dark' | 'light' | 'system' };

const initialState: Preferences = { language: 'system', theme: 'system' };

export const preferencesSlice = createSlice({
  initialState,
  name: 'preferences',
  reducers: {
    setPreferences: (_, { payload }: PayloadAction<Preferences>) => payload,
  },
});

export const preferencesActions = preferencesSlice.actions;

export async function loadPreferences(storage: PlainStorage): Promise<Preferences> {
  const storedJson = await storage.getItem(STORAGE_KEY);
  return { ...initialState, ...(JSON.parse(storedJson ?? '{}') as Partial<Preferences>) };
}

export function savePreferences(storage: PlainStorage, preferences: Preferences): Promise<void> {
  return storage.setItem(STORAGE_KEY, JSON.stringify(preferences));
}
