// The progress of running uploads, by attachment id. It changes too often to be stored.
import type { Unsubscribe } from '@/device/types';

const listeners = new Set<() => void>();
const percentsById = new Map<string, number>();

function notifyListeners(): void {
  for (const listener of listeners) {
    listener();
  }
}

/** Returns undefined unless the attachment is being uploaded. */
export function getUploadPercent(attachmentId: string): number | undefined {
  return percentsById.get(attachmentId);
}

export function subscribeToUploads(listener: () => void): Unsubscribe {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export async function trackUpload<Result>(
  attachmentId: string,
  runUpload: (reportProgress: (percent: number) => void) => Promise<Result>,
): Promise<Result> {
  let isRunning = true;
  function reportProgress(percent: number): void {
    // axios throttles progress events, so one can arrive after the request has failed.
    if (isRunning) {
      percentsById.set(attachmentId, percent);
      notifyListeners();
    }
  }

  reportProgress(0);
  try {
    return await runUpload(reportProgress);
  } finally {
    isRunning = false;
    percentsById.delete(attachmentId);
    notifyListeners();
  }
}
