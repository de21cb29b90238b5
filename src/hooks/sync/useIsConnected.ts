import { useStoreSelector } from '@/store';

export function useIsConnected(): boolean {
  return useStoreSelector((state) => state.connectivity.isConnected);
}
