// File layout: IV, authentication tag, AES-256-GCM ciphertext.
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { Buffer, createCipheriv, createDecipheriv, randomBytes } from 'react-native-quick-crypto';

import type { EncryptedFiles } from '../types';

const { fs, ios } = BlobUtil;
// The system may purge the cache directory, but not this one.
const DIRECTORY = `${fs.dirs.DocumentDir}/outbox-files`;
const KEY_BYTES = 32;
const IV_BYTES = 12;
const HEADER_BYTES = IV_BYTES + 16;

function encryptContent(content: Buffer, key: Buffer): Buffer {
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv('aes-256-gcm', key, iv);
  const ciphertext = [cipher.update(content), cipher.final()];
  return Buffer.concat([iv, cipher.getAuthTag(), ...ciphertext]);
}

/** Returns null if stored fails authentication. */
function decryptContent(stored: Buffer, key: Buffer): Buffer | null {
  try {
    const decipher = createDecipheriv('aes-256-gcm', key, stored.subarray(0, IV_BYTES));
    decipher.setAuthTag(Buffer.from(stored.subarray(IV_BYTES, HEADER_BYTES)));
    return Buffer.concat([decipher.update(stored.subarray(HEADER_BYTES)), decipher.final()]);
  } catch {
    return null;
  }
}

async function createDirectory(): Promise<void> {
  if (!(await fs.exists(DIRECTORY))) {
    await fs.mkdir(DIRECTORY);
  }
  if (Platform.OS === 'ios') {
    await ios.excludeFromBackupKey(DIRECTORY);
  }
}

export const encryptedFiles: EncryptedFiles = {
  // A file that stays behind is unreadable, because its key went with the outbox item.
  deleteFile: (fileId) => fs.unlink(`${DIRECTORY}/${fileId}`).catch(() => undefined),
  async readFile(fileId, encryptionKey) {
    const path = `${DIRECTORY}/${fileId}`;
    if (!(await fs.exists(path))) {
      return null;
    }
    const stored = Buffer.from((await fs.readFile(path, 'base64')) as string, 'base64');
    return decryptContent(stored, Buffer.from(encryptionKey, 'base64'))?.toString('base64') ?? null;
  },
  async writeFile(fileId, base64) {
    const key = randomBytes(KEY_BYTES);
    const stored = encryptContent(Buffer.from(base64, 'base64'), key);
    await createDirectory();
    await fs.writeFile(`${DIRECTORY}/${fileId}`, stored.toString('base64'), 'base64');
    return key.toString('base64');
  },
};
