import { i18n } from '@/i18n';

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

function formatFileSize(sizeBytes: number): string {
  return sizeBytes < MEGABYTE
    ? `${Math.ceil(sizeBytes / KILOBYTE)}\u00A0KB`
    : `${(sizeBytes / MEGABYTE).toLocaleString(i18n.language, { maximumFractionDigits: 1 })}\u00A0MB`;
}

export function getFileTitle({ caption, fileName }: { caption: string; fileName: string }): string {
  return caption || fileName;
}

/** "PDF · 1.2 MB" */
export function formatFileDetails({
  fileName,
  sizeBytes,
}: {
  fileName: string;
  sizeBytes: number;
}): string {
  const extension = /\.([a-z]{3,4})$/i.exec(fileName)?.[1]?.toUpperCase();
  return [extension, formatFileSize(sizeBytes)].filter(Boolean).join(' · ');
}
