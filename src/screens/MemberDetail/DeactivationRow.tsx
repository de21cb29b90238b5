import type { ReactNode } from 'react';

import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/domain/types';

import { CommandRow } from '@/components/molecules';
import { announceFailure, announceSuccess } from '@/components/organisms';
import { getMemberStatus, type MemberDetail } from '@/domain/team';
import { useDeactivateMember, useLoadMemberVisits } from '@/hooks/team/useMember';
import { useConfirmedAction } from '@/hooks/useConfirmedAction';
import { formatInstant } from '@/i18n/format';

type Props = { member: MemberDetail };

export function DeactivationRow({ member }: Props): ReactNode {
  const { t } = useTranslation();
  const confirmAction = useConfirmedAction();
  const visitRequest = useLoadMemberVisits(member.id);
  const deactivation = useDeactivateMember(member.id);
  const name = member.displayName;
  const change = getMemberStatus(member) === 'invited' ? 'withdrawal' : 'deactivation';

  function confirmDeactivation(visits: Schemas['MemberVisit'][]): void {
    const paragraphs: string[] = [t(`team.${change}.message`, { name })];
    if (visits.length > 0) {
      paragraphs.push(
        t('team.deactivation.undocumented', { count: visits.length }),
        visits.map(({ caseName, start }) => `• ${caseName} – ${formatInstant(start)}`).join('\n'),
      );
    }
    confirmAction(
      {
        confirmLabel: t(`team.${change}.action`),
        isDestructive: true,
        message: paragraphs.join('\n\n'),
        title: t(`team.${change}.title`, { name }),
      },
      async () => {
        await deactivation.mutateAsync();
        announceSuccess(t(`team.${change}.done`, { name }));
      },
    );
  }

  return (
    <CommandRow
      icon={UserRoundX}
      loading={visitRequest.isPending || deactivation.isPending}
      onPress={() =>
        visitRequest.mutate(undefined, {
          onError: announceFailure,
          onSuccess: confirmDeactivation,
        })
      }
      title={t(`team.${change}.action`)}
      tone="danger"
    />
  );
}
