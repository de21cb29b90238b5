import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { MemberDetail, WorkTarget } from '@/domain/team';

import { Button, IconButton } from '@/components/atoms';
import { CardList, CommandRow, ListRow, SectionHeading } from '@/components/molecules';
import { useDeleteTarget } from '@/hooks/team/useMember';
import { useConfirmedAction } from '@/hooks/useConfirmedAction';
import { formatDate, formatHours } from '@/i18n/format';

import { TargetSheet } from './TargetSheet';

type Props = { isEditable: boolean; member: MemberDetail };

function TargetRow({ isEditable, member, target }: Props & { target: WorkTarget }): ReactNode {
  const { t } = useTranslation();
  const confirmAction = useConfirmedAction();
  const deletion = useDeleteTarget(member.id);
  const weekdayNames = t('common.calendarNames.weekdaysShort').split(' ');
  const workdays = target.workdays.map((weekday) => weekdayNames[weekday - 1]).join(', ');
  const start = target.validFrom
    ? t('team.targets.fromDate', { date: formatDate(target.validFrom) })
    : t('team.targets.fromFirstSignIn');
  const [title, subtitle] =
    target.weeklyMinutes === null
      ? [t('team.targets.none'), start]
      : [
          t('team.targets.perWeek', { hours: formatHours(target.weeklyMinutes) }),
          `${start}\n${workdays}`,
        ];

  function confirmDeletion(): void {
    confirmAction(
      {
        confirmLabel: t('common.remove'),
        isDestructive: true,
        message: t('team.targets.removeMessage'),
        title: t('team.targets.removeTitle'),
      },
      () => deletion.mutateAsync(target.id),
    );
  }

  return (
    <ListRow
      subtitle={subtitle}
      title={title}
      trailing={
        isEditable && (
          <IconButton
            icon={Trash}
            label={t('team.targets.remove', { start })}
            loading={deletion.isPending || deletion.isSuccess}
            onPress={confirmDeletion}

            variant="row"
          />
        )
      }
    />
  );
}

export function TargetSection({ isEditable, member }: Props): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasTargets = member.targets.length > 0;
  const openSheet = isEditable ? () => setIsSheetOpen(true) : undefined;

  return (
    <>
      <SectionHeading
        title={t('team.targets.title')}
        trailing={
          hasTargets &&
          openSheet && <Button label={t('common.change')} onPress={openSheet} variant="text" />
        }
      />
      <CardList>
        {!hasTargets && (
          <CommandRow
            icon={CalendarClock}
            onPress={openSheet}
            subtitle={t('team.targets.emptyHint')}
            title={t(isEditable ? 'team.targets.set' : 'team.targets.none')}
          />
        )}
        {[...member.targets].reverse().map((target) => (
          <TargetRow isEditable={isEditable} key={target.id} member={member} target={target} />
        ))}
      </CardList>
      {isSheetOpen && <TargetSheet member={member} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
