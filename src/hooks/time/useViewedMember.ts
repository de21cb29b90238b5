import { canManageRole } from '@/domain/team';

import { useWorkingSet } from '../sync/useWorkingSet';

type ViewedMember = {
  /** Only an admin changes an admin's working time. */
  canEdit: boolean;
  id: string;
  /** Undefined if the member is the signed-in user. */
  otherId: string | undefined;
  otherName: string | undefined;
};

/** Resolves a route's userId, which defaults to the signed-in user. */
export function useViewedMember(userId: string | undefined): ViewedMember {
  const { isManager, membersById, user } = useWorkingSet();
  if (userId === undefined || userId === user.id) {
    return { canEdit: true, id: user.id, otherId: undefined, otherName: undefined };
  }
  const member = membersById.get(userId);
  return {
    canEdit: isManager && (!member || canManageRole(user.role, member.role)),
    id: userId,
    otherId: userId,
    otherName: member?.displayName,
  };
}
