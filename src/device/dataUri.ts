import type { FileContent } from './types';

export function buildDataUri({ base64, contentType }: Omit<FileContent, 'fileName'>): string {
  return `data:${contentType};base64,${base64}`;
}

export function extractBase64(dataUri: string): string {
  return dataUri.slice(dataUri.indexOf(',') + 1);
}
