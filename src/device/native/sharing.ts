import { Platform } from 'react-native';
import Share from 'react-native-share';

import type { FileContent } from '../types';

import { writeTemporaryFile } from './temporaryFiles';

/** Android resolves when a target is chosen, before that app has read the file. */
const ANDROID_RETENTION_MS = 10 * 60_000;

export async function shareFile({ base64, contentType, fileName }: FileContent): Promise<void> {
  // For a data: URI, react-native-share writes a file of its own and never deletes it.
  const { deleteFile, uri } = await writeTemporaryFile(fileName, base64);
  try {
    await Share.open({
      failOnCancel: false,
      type: contentType,
      url: uri,
      useInternalStorage: true,
    });
  } finally {
    setTimeout(() => void deleteFile(), Platform.OS === 'android' ? ANDROID_RETENTION_MS : 0);
  }
}
