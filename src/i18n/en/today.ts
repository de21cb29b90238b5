export const today = {
  badges: {
    cancelled: 'Cancelled',
    documented: 'Documented',
    notMet: 'Not met',
    open: 'Documentation open',
  },
  emptyHint: 'You can still write an entry for any of your cases.',
  emptyTitle: 'No appointments today',
  startsIn: 'in {{duration}}',
};
