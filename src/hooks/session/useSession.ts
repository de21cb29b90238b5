import { createContext } from 'react';

import type { SessionController } from '@/session/sessionController';
import type { UserSession } from '@/session/userSession';

import { useRequiredContext } from '@/context/requiredContext';

export const SessionControllerContext = createContext<SessionController | undefined>(undefined);
export const UserSessionContext = createContext<undefined | UserSession>(undefined);

export function useSessionController(): SessionController {
  return useRequiredContext(SessionControllerContext, 'SessionControllerContext');
}

export function useUserSession(): UserSession {
  return useRequiredContext(UserSessionContext, 'UserSessionContext');
}
