import { errorCodes, isErrorWithCode, keepLocalCopy, pick } from '@react-native-documents/picker';
import BlobUtil from 'react-native-blob-util';
import {
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary,
  type OptionsCommon,
} from 'react-native-image-picker';

import type { FileSource, PickedFile } from '../types';

import { reserveTemporaryFile } from './temporaryFiles';

const { fs } = BlobUtil;

// The defaults pass the original through, with its GPS metadata, and label HEIC as JPEG.
const PHOTO_OPTIONS: OptionsCommon = {
  assetRepresentationMode: 'compatible',
  maxHeight: 2048,
  maxWidth: 2048,
  mediaType: 'photo',
  quality: 0.8,
};

/** Moves the picker's copy to the temporary files, which are deleted at start, also after a crash. */
async function movePickerCopy(uri: string, fileName: null | string): Promise<PickedFile> {
  const { deleteFile, path } = await reserveTemporaryFile('picked');
  await fs.mv(decodeURIComponent(uri.replace(/^file:\/\//, '')), path);
  const { size } = await fs.stat(path);
  return {
    deleteCopy: deleteFile,
    fileName,
    readBase64: () => fs.readFile(path, 'base64') as Promise<string>,
    sizeBytes: size,
  };
}

async function convertPhotoResponse({
  assets,
  didCancel,
  errorCode,
}: ImagePickerResponse): Promise<null | PickedFile> {
  if (didCancel) {
    return null;
  }
  const uri = assets?.[0]?.uri;
  if (!uri) {
    throw new Error(`image picker returned no asset, errorCode ${errorCode ?? 'none'}`);
  }
  return movePickerCopy(uri, null);
}

async function pickDocument(): Promise<null | PickedFile> {
  try {
    const [{ name, uri }] = await pick();
    const [copy] = await keepLocalCopy({
      destination: 'cachesDirectory',
      files: [{ fileName: 'document', uri }],
    });
    if (copy.status === 'error') {
      throw new Error('keepLocalCopy returned status error');
    }
    return await movePickerCopy(copy.localUri, name);
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

export async function pickFile(source: FileSource): Promise<null | PickedFile> {
  if (source === 'document') {
    return pickDocument();
  }
  return convertPhotoResponse(
    source === 'camera'
      ? await launchCamera({ ...PHOTO_OPTIONS, saveToPhotos: false })
      : await launchImageLibrary(PHOTO_OPTIONS),
  );
}
