import { combineSlices, configureStore, type EnhancedStore } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';

import { connectivitySlice } from './connectivity';
import { preferencesSlice } from './preferences';
import { sessionSlice } from './session';

const reducer = combineSlices(connectivitySlice, preferencesSlice, sessionSlice);

type StoreState = ReturnType<typeof reducer>;
export type AppStore = EnhancedStore<StoreState>;

export function createAppStore(): AppStore {
  return configureStore({ devTools: false, reducer });
}

export const useStoreSelector = useSelector.withTypes<StoreState>();
