import type * as en from '../en';

export const sync: typeof en.sync = {
  allSynced: 'Alles gesendet',
  offlineNotice:
    'Du bist offline. Schreib einfach weiter: Einträge werden gesendet, sobald du wieder Netz hast.',
  pendingCount: '{{count}} nicht gesendet',
};
