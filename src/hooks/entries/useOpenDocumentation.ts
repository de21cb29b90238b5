import { type OpenDocumentation, selectOpenDocumentation } from '@/domain/openDocumentation';

import { useWorkingSet } from '../sync/useWorkingSet';
import { useDrafts } from './useDrafts';

export function useOpenDocumentation(now: string): OpenDocumentation {
  return selectOpenDocumentation(useWorkingSet(), useDrafts(), now);
}
