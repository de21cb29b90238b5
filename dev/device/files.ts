import type { EncryptedFiles, FileContent, FileSource, PickedFile } from '@/device/types';

export function encodeBase64(content: ArrayBuffer): string {
  return btoa(Array.from(new Uint8Array(content), (byte) => String.fromCodePoint(byte)).join(''));
}

export function createFile({ base64, contentType, fileName }: FileContent): File {
  const bytes = Uint8Array.from(atob(base64), (character) => character.codePointAt(0) ?? 0);
  return new File([bytes], fileName, { type: contentType });
}

function openFileCache(): Promise<Cache> {
  return caches.open('outbox-files');
}

/** Unencrypted, and in the Cache API, because an attachment can exceed the localStorage quota. */
export const encryptedFiles: EncryptedFiles = {
  async deleteFile(fileId) {
    const cache = await openFileCache();
    await cache.delete(`/${fileId}`);
  },
  async readFile(fileId) {
    const cache = await openFileCache();
    const response = await cache.match(`/${fileId}`);
    return response ? response.text() : null;
  },
  async writeFile(fileId, base64) {
    const cache = await openFileCache();
    await cache.put(`/${fileId}`, new Response(base64));
    return 'unencrypted';
  },
};

export async function pickFile(source: FileSource): Promise<null | PickedFile> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = source === 'document' ? '' : 'image/*';
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  const file = input.files?.[0];
  if (!file) {
    return null;
  }
  return {
    deleteCopy: async () => undefined,
    fileName: source === 'document' ? file.name : null,
    readBase64: async () => encodeBase64(await file.arrayBuffer()),
    sizeBytes: file.size,
  };
}

/** A download stands in for the share sheet. */
export async function shareFile(file: FileContent): Promise<void> {
  const link = document.createElement('a');
  link.download = file.fileName;
  link.href = URL.createObjectURL(createFile(file));
  link.click();
  URL.revokeObjectURL(link.href);
}
