import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { act, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import Pdf from 'react-native-pdf';
import Share from 'react-native-share';

import { encryptedFiles } from '../encryptedFiles';
import { pickFile } from '../filePicker';
import { PdfView } from '../PdfView';
import { shareFile } from '../sharing';

jest.mock('react-native-quick-crypto', () => ({ ...jest.requireActual('node:crypto'), Buffer }));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-pdf', () => jest.fn(() => null));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error) => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));
jest.mock('react-native-blob-util', () => {
  const contentsByPath = new Map([['/cache/plaintext/earlier-run/photo.jpg', '']]);
  return {
    contentsByPath,
    fs: {
      dirs: { CacheDir: '/cache', DocumentDir: '/documents' },
      exists: async (path) => contentsByPath.has(path),
      mkdir: async () => undefined,
      async mv(source, destination) {
        contentsByPath.set(destination, contentsByPath.get(source));
        contentsByPath.delete(source);
      },
      readFile: async (path) => contentsByPath.get(path),
      stat: async (path) => ({ size: atob(contentsByPath.get(path)).length }),
      async unlink(prefix) {
        for (const path of contentsByPath.keys()) {
          if (path.startsWith(prefix)) {
            contentsByPath.delete(path);
          }
        }
      },
      writeFile: async (path, base64) => contentsByPath.set(path, base64),
    },
    ios: { excludeFromBackupKey: async () => undefined },
  };
});

const { contentsByPath } = BlobUtil;
const pathsAfterStart = [...contentsByPath.keys()];
const FILE = {
  base64: btoa('confidential'),
  contentType: 'application/pdf',
  fileName: 'Plan 1/2 #3.pdf',
};

async function renderPdf() {
  const onError = jest.fn();
  render(<PdfView file={FILE} onError={onError} />);
  await act(() => jest.advanceTimersByTimeAsync(0));
  return { onError, pdfProps: Pdf.mock.lastCall[0] };
}

function takePhoto() {
  contentsByPath.set('/tmp/photo.jpg', FILE.base64);
  launchCamera.mockResolvedValue({ assets: [{ uri: 'file:///tmp/photo.jpg' }] });
  return pickFile('camera');
}

beforeEach(() => contentsByPath.clear());

it('deletes the unencrypted files of an earlier run at start', () => {
  expect(pathsAfterStart).toEqual([]);
});

describe('encryptedFiles', () => {
  it('stores no plain text', async () => {
    await encryptedFiles.writeFile('id', FILE.base64);

    expect(atob(contentsByPath.get('/documents/outbox-files/id'))).not.toContain('confidential');
  });

  it('returns the content for its key', async () => {
    const key = await encryptedFiles.writeFile('id', FILE.base64);

    expect(await encryptedFiles.readFile('id', key)).toBe(FILE.base64);
  });

  it('returns null for the key of another file', async () => {
    await encryptedFiles.writeFile('id', FILE.base64);
    const otherKey = await encryptedFiles.writeFile('other', FILE.base64);

    expect(await encryptedFiles.readFile('id', otherKey)).toBeNull();
  });

  it('returns null for a deleted file', async () => {
    const key = await encryptedFiles.writeFile('id', FILE.base64);

    await encryptedFiles.deleteFile('id');

    expect(await encryptedFiles.readFile('id', key)).toBeNull();
  });
});

describe('pickFile', () => {
  it('does not save a photo to the library', async () => {
    await takePhoto();

    expect(launchCamera.mock.lastCall[0].saveToPhotos).toBe(false);
  });

  it('leaves no copy of a photo after deleteCopy', async () => {
    const file = await takePhoto();

    await file.deleteCopy();

    expect(contentsByPath.size).toBe(0);
  });

  it.each([
    ['camera', launchCamera],
    ['library', launchImageLibrary],
  ])('requests a re-encoded photo from the %s', async (source, launchPicker) => {
    launchPicker.mockResolvedValue({ didCancel: true });

    await pickFile(source);

    expect(launchPicker.mock.lastCall[0]).toMatchObject({
      assetRepresentationMode: 'compatible',
      maxHeight: 2048,
      maxWidth: 2048,
      quality: 0.8,
    });
  });

  it('rejects with the error code of the image picker', async () => {
    launchCamera.mockResolvedValue({ errorCode: 'camera_unavailable' });

    await expect(pickFile('camera')).rejects.toThrow('errorCode camera_unavailable');
  });

  it('reads a document through its local copy', async () => {
    contentsByPath.set('/cache/a b/document', FILE.base64);
    pick.mockResolvedValue([{ name: 'Plan.pdf', uri: 'content://documents/1' }]);
    keepLocalCopy.mockResolvedValue([
      { localUri: 'file:///cache/a%20b/document', status: 'success' },
    ]);

    const file = await pickFile('document');

    expect(file).toMatchObject({ fileName: 'Plan.pdf', sizeBytes: 12 });
    expect(await file.readBase64()).toBe(FILE.base64);
  });

  it.each(['library', 'document'])(
    'returns null when the %s picker is cancelled',
    async (source) => {
      launchImageLibrary.mockResolvedValue({ didCancel: true });
      pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

      expect(await pickFile(source)).toBeNull();
    },
  );
});

describe('shareFile', () => {
  it('passes a local file with a safe name', async () => {
    await shareFile(FILE);

    expect(Share.open.mock.lastCall[0].url).toMatch(
      /^file:\/\/\/cache\/.+\/Plan%201-2%20%233\.pdf$/,
    );
  });

  it.each([{ failOnCancel: false }, { useInternalStorage: true }])('passes %j', async (option) => {
    await shareFile(FILE);

    expect(Share.open.mock.lastCall[0]).toMatchObject(option);
  });

  it.each([
    { elapsedMs: 0, expectedFileCount: 0, platform: 'ios' },
    { elapsedMs: 599_000, expectedFileCount: 1, platform: 'android' },
    { elapsedMs: 600_000, expectedFileCount: 0, platform: 'android' },
  ])(
    'keeps $expectedFileCount file on $platform after $elapsedMs ms',
    async ({ elapsedMs, expectedFileCount, platform }) => {
      Platform.OS = platform;
      await shareFile(FILE);

      await jest.advanceTimersByTimeAsync(elapsedMs);

      expect(contentsByPath.size).toBe(expectedFileCount);
    },
  );
});

describe('PdfView', () => {
  it('shows a local file', async () => {
    const { pdfProps } = await renderPdf();

    expect(pdfProps.source).toEqual({ uri: `file://${[...contentsByPath.keys()][0]}` });
  });

  it('does not trust all certificates', async () => {
    const { pdfProps } = await renderPdf();

    expect(pdfProps.trustAllCerts).toBe(false);
  });

  it('reports a document that cannot be rendered', async () => {
    const { onError, pdfProps } = await renderPdf();

    pdfProps.onError(new Error('invalid document'));

    expect(onError).toHaveBeenCalledTimes(1);
  });

  it('deletes the file when it unmounts', async () => {
    await renderPdf();

    screen.unmount();
    await jest.advanceTimersByTimeAsync(0);

    expect(contentsByPath.size).toBe(0);
  });
});
