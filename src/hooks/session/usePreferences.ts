import { useDispatch } from 'react-redux';

import { useDevice } from '@/context/device';
import { useStoreSelector } from '@/store';
import { type Preferences, preferencesActions, savePreferences } from '@/store/preferences';

export function usePreferences(): [Preferences, (changes: Partial<Preferences>) => void] {
  const { plainStorage } = useDevice();
  const dispatch = useDispatch();
  const preferences = useStoreSelector((state) => state.preferences);

  function updatePreferences(changes: Partial<Preferences>): void {
    const nextPreferences = { ...preferences, ...changes };
    dispatch(preferencesActions.setPreferences(nextPreferences));
    void savePreferences(plainStorage, nextPreferences);
  }

  return [preferences, updatePreferences];
}
