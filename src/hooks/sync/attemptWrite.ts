import { announceError } from '@/components/organisms';

/** Returns whether write succeeded, and announces a full disk if it threw. */
export function attemptWrite(write: () => void): boolean {
  try {
    write();
    return true;
  } catch {
    announceError('storage_full');
    return false;
  }
}
