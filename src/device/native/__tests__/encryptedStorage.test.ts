import { createMMKV, deleteMMKV } from 'react-native-mmkv';

import { encryptedStorage } from '../encryptedStorage';

jest.mock('react-native-mmkv', () => ({
  createMMKV: jest.fn(() => ({ clearAll: jest.fn() })),
  deleteMMKV: jest.fn(),
}));

const ENCRYPTION_KEY = 'aB3-_'.padEnd(32, 'k');

beforeEach(() => jest.clearAllMocks());

it('opens a store with AES-256 and recovery after a corrupt write', () => {
  encryptedStorage.openStore('outbox', ENCRYPTION_KEY);

  expect(createMMKV).toHaveBeenCalledWith({
    encryptionKey: ENCRYPTION_KEY,
    encryptionType: 'AES-256',
    id: 'outbox',
    recoveryStrategy: 'recover-on-error',
  });
});

it.each(['', 'k'.repeat(31), 'k'.repeat(33), 'ä'.repeat(32)])('refuses the key %p', (key) => {
  expect(() => encryptedStorage.openStore('outbox', key)).toThrow('32 printable ASCII characters');
  expect(createMMKV).not.toHaveBeenCalled();
});

it('erases an opened store without deleting its file', () => {
  const store = encryptedStorage.openStore('opened', ENCRYPTION_KEY);

  encryptedStorage.eraseStore('opened');

  expect(store.clearAll).toHaveBeenCalled();
  expect(deleteMMKV).not.toHaveBeenCalled();
});

it('erases an unopened store without its key', () => {
  encryptedStorage.eraseStore('unopened');

  expect(deleteMMKV).toHaveBeenCalledWith('unopened');
});
