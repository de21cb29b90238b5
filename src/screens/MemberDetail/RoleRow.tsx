import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CommandRow } from '@/components/molecules';
import { announceSuccess, OptionSheet } from '@/components/organisms';
import { type MemberDetail, type Role, ROLES, type SignInCode } from '@/domain/team';
import { useChangeRole } from '@/hooks/team/useMember';
import { useConfirmedAction } from '@/hooks/useConfirmedAction';
import { useStackNavigation } from '@/navigation/useStackNavigation';

type Props = {
  isCurrentUser: boolean;
  member: MemberDetail;
  onCodeIssued: (signInCode: SignInCode) => void;
};

export function RoleRow({ isCurrentUser, member, onCodeIssued }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const confirmAction = useConfirmedAction();
  const mutation = useChangeRole(member.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function describeEffect(role: Role): string {
    if (isCurrentUser) {
      return t('team.role.ownMessage');
    }
    return t(`team.role.messages.${role}`, { name: member.displayName });
  }

  async function changeRole(role: Role): Promise<void> {
    const { signInCode } = await mutation.mutateAsync(role);
    announceSuccess(t('team.role.changed'));
    if (signInCode) {
      onCodeIssued(signInCode);
    } else if (isCurrentUser && role === 'worker') {
      navigation.popTo('Tabs', { screen: 'Today' });
    }
  }

  function selectRole(role: Role): void {
    setIsSheetOpen(false);
    if (role !== member.role) {
      confirmAction(
        {
          confirmLabel: t('team.role.confirm'),
          isDestructive: isCurrentUser,
          message: describeEffect(role),
          title: t('team.role.title', { role: t(`common.roles.${role}`) }),
        },
        () => changeRole(role),
      );
    }
  }

  return (
    <>
      <CommandRow
        icon={ShieldCheck}
        loading={mutation.isPending}
        onPress={() => setIsSheetOpen(true)}
        subtitle={t(`common.roles.${member.role}`)}
        title={t('team.role.label')}
      />
      {isSheetOpen && (
        <OptionSheet
          onClose={() => setIsSheetOpen(false)}
          onSelect={selectRole}
          options={ROLES.map((role) => ({
            hint: t(`team.role.hints.${role}`),
            label: t(`common.roles.${role}`),
            value: role,
          }))}
          selectedValues={[member.role]}
          title={t('team.role.label')}
        />
      )}
    </>
  );
}
