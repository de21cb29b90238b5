import type { EncryptedFiles, PickedFile } from '@/device/types';

export class FakeEncryptedFiles implements EncryptedFiles {
  readonly contentsById = new Map<string, string>();
  isDiskFull = false;

  async deleteFile(fileId: string) {
    this.contentsById.delete(fileId);
  }

  async readFile(fileId: string, encryptionKey: string) {
    return encryptionKey === `key-${fileId}` ? (this.contentsById.get(fileId) ?? null) : null;
  }

  async writeFile(fileId: string, base64: string) {
    if (this.isDiskFull) {
      throw new Error('disk is full');
    }
    this.contentsById.set(fileId, base64);
    return `key-${fileId}`;
  }
}

/** content has one character per byte. As on a phone, a deleted copy cannot be read. */
export function buildPickedFile({
  content = '%PDF-1.7',
  fileName = 'Hilfeplan.pdf' as null | string,
  sizeBytes = content.length,
} = {}): PickedFile & { isDeleted: boolean } {
  const file = {
    async deleteCopy() {
      file.isDeleted = true;
    },
    fileName,
    isDeleted: false,
    async readBase64() {
      if (file.isDeleted) {
        throw new Error('picked file was deleted');
      }
      return btoa(content);
    },
    sizeBytes,
  };
  return file;
}
