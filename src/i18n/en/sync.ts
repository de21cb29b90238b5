export const sync = {
  allSynced: 'All synced',
  offlineNotice: 'You are offline. Keep writing: entries are sent when the connection returns.',
  pendingCount: '{{count}} pending',
};
