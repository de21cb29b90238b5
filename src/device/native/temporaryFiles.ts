// Unencrypted files that native libraries need. Each has its own directory, so it can have any name.
import BlobUtil from 'react-native-blob-util';
import { v4 as generateUuid } from 'uuid';

const { fs } = BlobUtil;
const ROOT_DIRECTORY = `${fs.dirs.CacheDir}/plaintext`;

type TemporaryFile = { deleteFile: () => Promise<void>; path: string; uri: string };

/** Never rejects: path may not exist, and the next start deletes whatever remains. */
function deletePath(path: string): Promise<void> {
  return fs.unlink(path).catch(() => undefined);
}

const startupCleanup = deletePath(ROOT_DIRECTORY);

/** Creates the directory for a file named fileName, but not the file. */
export async function reserveTemporaryFile(fileName: string): Promise<TemporaryFile> {
  await startupCleanup;
  const directory = `${ROOT_DIRECTORY}/${generateUuid()}`;
  const baseName = fileName.replaceAll('/', '-');
  await fs.mkdir(directory);
  return {
    deleteFile: () => deletePath(directory),
    path: `${directory}/${baseName}`,
    uri: `file://${directory}/${encodeURIComponent(baseName)}`,
  };
}

export async function writeTemporaryFile(fileName: string, base64: string): Promise<TemporaryFile> {
  const file = await reserveTemporaryFile(fileName);
  await fs.writeFile(file.path, base64, 'base64');
  return file;
}
