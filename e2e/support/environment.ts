import { existsSync } from 'node:fs';
import path from 'node:path';

export const API_PORT = Number(process.env.E2E_PORT ?? 8700);
export const PREVIEW_PORT = API_PORT + 1;

function findChromium(): string {
  const candidates = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) =>
      ['chromium', 'chromium-browser', 'google-chrome'].map((name) => path.join(directory, name)),
    );
  const executablePath =
    process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
  if (!executablePath) {
    throw new Error('Chromium is not on PATH; set CHROMIUM_PATH to its executable');
  }
  return executablePath;
}

export const CHROMIUM_LAUNCH_OPTIONS = {
  args: ['--disable-gpu', '--disable-quic'],
  executablePath: findChromium(),
};
