import type { ReactNode } from 'react';

import QrCode from 'lucide-react-native/icons/qr-code';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import { useTranslation } from 'react-i18next';

import { CardList, CommandRow, SectionHeading } from '@/components/molecules';
import { getMemberStatus, type MemberDetail, type SignInCode } from '@/domain/team';
import { useWorkingSet } from '@/hooks/sync/useWorkingSet';
import { useReactivateMember, useReplaceSignInCode } from '@/hooks/team/useMember';
import { useConfirmedAction } from '@/hooks/useConfirmedAction';
import { useStackNavigation } from '@/navigation/useStackNavigation';

import { DeactivationRow } from './DeactivationRow';
import { RoleRow } from './RoleRow';

type Props = { member: MemberDetail };

export function AccessSection({ member }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { user } = useWorkingSet();
  const confirmAction = useConfirmedAction();
  const codeReplacement = useReplaceSignInCode(member.id);
  const reactivation = useReactivateMember(member.id);
  const name = member.displayName;
  const isCurrentUser = member.id === user.id;

  function showCode(signInCode: SignInCode): void {
    navigation.navigate('SignInCode', { displayName: name, signInCode });
  }

  function describeCodeReplacement(): string {
    if (isCurrentUser) {
      return t('team.code.replaceOwnMessage');
    }
    return getMemberStatus(member) === 'invited'
      ? t('team.code.replaceInviteMessage')
      : t('team.code.replaceMessage', { name });
  }

  function confirmCodeReplacement(): void {
    confirmAction(
      {
        confirmLabel: t('team.code.replaceConfirm'),
        message: describeCodeReplacement(),
        title: t('team.code.replaceTitle'),
      },
      async () => showCode(await codeReplacement.mutateAsync()),
    );
  }

  function confirmReactivation(): void {
    confirmAction(
      {
        confirmLabel: t('team.reactivation.action'),
        message: t('team.reactivation.message', { name }),
        title: t('team.reactivation.title', { name }),
      },
      async () => showCode(await reactivation.mutateAsync()),
    );
  }

  return (
    <>
      <SectionHeading title={t('team.member.access')} />
      {member.active ? (
        <CardList>
          {user.role === 'admin' && (
            <RoleRow isCurrentUser={isCurrentUser} member={member} onCodeIssued={showCode} />
          )}
          <CommandRow
            icon={QrCode}
            loading={codeReplacement.isPending}
            onPress={confirmCodeReplacement}
            subtitle={t('team.code.replaceHint')}
            title={t('team.code.replace')}
          />
          {!isCurrentUser && <DeactivationRow member={member} />}
        </CardList>
      ) : (
        <CardList>
          <CommandRow
            icon={UserRoundCheck}
            loading={reactivation.isPending}
            onPress={confirmReactivation}
            subtitle={t('team.reactivation.hint')}
            title={t('team.reactivation.action')}
            tone="success"
          />
        </CardList>
      )}
    </>
  );
}
