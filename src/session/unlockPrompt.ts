import type { AppLifecycle, Device, KeychainReadResult } from '@/device/types';

import { i18n } from '@/i18n';

/** A prompt can return its result before the app learns whether it is still in the foreground. */
function waitWhileInactive(lifecycle: AppLifecycle): Promise<void> {
  return new Promise((resolve) => {
    if (lifecycle.getStatus() !== 'inactive') {
      resolve();
      return;
    }
    const unsubscribe = lifecycle.subscribe(() => {
      unsubscribe();
      resolve();
    });
  });
}

/** Shows the system's unlock prompt. Resolves to undefined if the app left the foreground. */
export async function promptForSecret({
  keychain,
  lifecycle,
}: Device): Promise<KeychainReadResult | undefined> {
  const observedStatuses = new Set<string>();
  const unsubscribe = lifecycle.subscribe((status) => observedStatuses.add(status));
  const result = await keychain.readSecret(i18n.t('auth.promptTitle'));
  await waitWhileInactive(lifecycle);
  unsubscribe();
  return observedStatuses.has('background') ? undefined : result;
}
