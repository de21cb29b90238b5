import { FileViewerScreen } from '@/screens/FileViewer';
import { ServiceRecordScreen } from '@/screens/ServiceRecord';

import type { ScreenRegistry } from '../types';

export type FileRoutes = {
  FileViewer: { caseId: string; contentType: string; fileKey: string; fileName: string };
  ServiceRecord: { caseId: string; month?: string };
};

export const fileScreens: ScreenRegistry<FileRoutes> = {
  FileViewer: { component: FileViewerScreen },
  ServiceRecord: { component: ServiceRecordScreen },
};
