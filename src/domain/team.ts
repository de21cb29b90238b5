import { z } from 'zod';

import type { Member, Schemas } from './types';

import { amountInputSchema, buildOptionalInputSchema, hoursInputSchema } from './numberInput';
import { nameSchema } from './text';

export type MemberDetail = Schemas['MemberResponse'];
type MemberStatus = 'active' | 'deactivated' | 'invited';
export type Role = MemberDetail['role'];
export type SignInCode = Schemas['SignInCodeResponse'];
export type Team = Schemas['TeamResponse'];
export type TeamMember = Schemas['TeamMember'];
export type WorkTarget = Schemas['TargetResponse'];

/** index and rowCount refer to the section of members with the same status. */
type TeamRow = { index: number; member: TeamMember; rowCount: number; status: MemberStatus };

export const ROLES = ['worker', 'manager', 'admin'] as const;

const MAX_WEEKLY_MINUTES = 60 * 60;
const MAX_COST_RATE_CENTS = 100_000;

const weeklyHoursSchema = hoursInputSchema.refine(
  (minutes) => minutes <= MAX_WEEKLY_MINUTES,
  'weekly_hours_too_high',
);

export const inviteFormSchema = z.object({
  displayName: nameSchema,
  role: z.enum(ROLES),
  targetWeeklyMinutes: buildOptionalInputSchema(weeklyHoursSchema),
});

export const memberFormSchema = z.object({
  displayName: nameSchema,
  hourlyRateCents: buildOptionalInputSchema(
    amountInputSchema.refine((cents) => cents <= MAX_COST_RATE_CENTS, 'cost_rate_too_high'),
  ),
});

/** An empty validFrom means the first sign-in. Empty weeklyMinutes end the previous target. */
export const targetFormSchema = z.object({
  validFrom: z.string().transform((date) => date || null),
  weeklyMinutes: buildOptionalInputSchema(weeklyHoursSchema),
  workdays: z.array(z.number()).min(1, 'workdays_required'),
});

export const firstTargetFormSchema = targetFormSchema.refine(
  ({ weeklyMinutes }) => weeklyMinutes !== null,
  { error: 'required', path: ['weeklyMinutes'] },
);

export function getMemberStatus({
  active,
  firstSignedInAt,
}: MemberDetail | TeamMember): MemberStatus {
  if (!active) {
    return 'deactivated';
  }
  return firstSignedInAt === null ? 'invited' : 'active';
}

/** Whether a manager or admin with callerRole may invite or change a member with memberRole. */
export function canManageRole(callerRole: Role, memberRole: Role): boolean {
  return callerRole === 'admin' || memberRole !== 'admin';
}

export function findMemberByName(members: Member[], name: string): Member | undefined {
  const normalizedName = name.trim().toLowerCase();
  return members.find(({ displayName }) => displayName.toLowerCase() === normalizedName);
}

export function buildTeamRows({ members, pendingInvites }: Team): TeamRow[] {
  return (['active', 'invited', 'deactivated'] as const).flatMap((status) =>
    [...members, ...pendingInvites]
      .filter((member) => getMemberStatus(member) === status)
      .map((member, index, section) => ({ index, member, rowCount: section.length, status })),
  );
}
