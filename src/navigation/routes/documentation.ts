import type { EntrySource } from '@/hooks/entries/useInitialDraft';

import { EntryEditorScreen } from '@/screens/EntryEditor';

import type { ScreenRegistry } from '../types';

export type DocumentationRoutes = {
  EntryEditor: EntrySource;
};

export const documentationScreens: ScreenRegistry<DocumentationRoutes> = {
  EntryEditor: { component: EntryEditorScreen },
};
