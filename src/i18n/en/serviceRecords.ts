export const serviceRecords = {
  alreadySigned: 'Already signed',
  clear: 'Clear',
  emptyHint:
    'Documented visits appear here for the client to sign. Use the arrows for another month.',
  emptyTitle: 'No entries this month',
  errors: {
    entries_changed:
      'The entries have just changed. Please read the list again and sign once more.',
    nothing_to_sign: 'There is nothing left to sign',
    signature_empty: 'Please sign in the white field first.',
  },
  getSignature: 'Get client’s signature',
  lockHint: 'You can hand over your phone: leaving the signature pad locks Fallnah.',
  locksEntries_one: 'Signing locks this entry.',
  locksEntries_other: 'Signing locks these {{count}} entries.',
  needsConnection: 'You are offline. Signing needs a connection.',
  openPad: 'Open signature pad',
  pad: 'Signature pad',
  pendingEntries_one: '1 entry of this month is still pending. Signing waits until it is sent.',
  pendingEntries_other:
    '{{count}} entries of this month are still pending. Signing waits until they are sent.',
  refusedEntries_one: '1 entry of this month could not be sent. Resolve it before signing.',
  refusedEntries_other:
    '{{count}} entries of this month could not be sent. Resolve them before signing.',
  returnPhone: 'Please hand the phone back.',
  reviewEntries: 'Review',
  sign: 'Sign',
  signatureOf: 'Signature of {{name}}',
  signedBy: 'Signed by {{name}}',
  signedTitle: 'Thank you, the record is signed',
  signerName: 'Name of the signer',
  signerTitle: 'Who is signing?',
  supplement: 'Supplementary record {{number}}',
  supplementHint_one: 'This entry was added after signing. It goes on a supplementary record.',
  supplementHint_other:
    'These entries were added after signing. They go on a supplementary record.',
  title: 'Service record',
  total: '{{hours}} in total',
  viewPdf: 'View PDF',
  visitCount_one: '1 visit',
  visitCount_other: '{{count}} visits',
};
