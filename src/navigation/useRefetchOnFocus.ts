import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

type Query = { refetch: (options: { cancelRefetch: boolean }) => unknown };

/** Refetches query on return to the screen, for data that depends on other screens' changes. */
export function useRefetchOnFocus({ refetch }: Query): void {
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
}
