import type { ReactNode } from 'react';

import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip, Column, FieldError, Row, Typography } from '@/components/atoms';
import { DateTimeField, FormTextField } from '@/components/molecules';
import { announceSuccess, GuardedSheet, MutationButton } from '@/components/organisms';
import { getCurrentDate, toLocalDate } from '@/domain/calendar';
import { firstTargetFormSchema, type MemberDetail, targetFormSchema } from '@/domain/team';
import { useIsConnected } from '@/hooks/sync/useIsConnected';
import { useSaveTarget } from '@/hooks/team/useMember';
import { formatHourCount } from '@/i18n/format';

type Props = { member: MemberDetail; onClose: () => void };

const DEFAULT_WORKDAYS = [1, 2, 3, 4, 5];

export function TargetSheet({ member, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  const mutation = useSaveTarget(member.id);
  const latestTarget = member.targets.at(-1);
  const latestMinutes = latestTarget?.weeklyMinutes ?? null;
  const firstSignInDate = member.firstSignedInAt ? toLocalDate(member.firstSignedInAt) : '';
  const { control, formState, handleSubmit } = useForm({
    defaultValues: {
      validFrom: latestTarget?.validFrom ? getCurrentDate() : firstSignInDate,
      weeklyMinutes: latestMinutes === null ? '' : formatHourCount(latestMinutes),
      workdays: latestTarget?.workdays ?? DEFAULT_WORKDAYS,
    },
    resolver: zodResolver(latestTarget ? targetFormSchema : firstTargetFormSchema),
  });
  const { field: validFrom } = useController({ control, name: 'validFrom' });
  const { field: workdays, fieldState: workdaysState } = useController({
    control,
    name: 'workdays',
  });

  function toggleWorkday(weekday: number): void {
    workdays.onChange(
      workdays.value.includes(weekday)
        ? workdays.value.filter((workday) => workday !== weekday)
        : [...workdays.value, weekday],
    );
  }

  const submitForm = handleSubmit((request) =>
    mutation.mutate(request, {
      onSuccess() {
        announceSuccess(t('team.targets.saved'));
        onClose();
      },
    }),
  );

  return (
    <GuardedSheet
      hasUnsavedInput={formState.isDirty}
      onClose={onClose}
      title={t('team.targets.title')}
    >
      <FormTextField
        control={control}
        hint={latestTarget && t('team.targets.endHint')}
        keyboardType="numbers-and-punctuation"
        label={t('team.targets.weeklyHours')}
        name="weeklyMinutes"
        placeholder={t('team.targets.weeklyHoursPlaceholder')}
      />
      <Column gap={6}>
        <Typography color="muted" variant="caption">
          {t('team.targets.workdays')}
        </Typography>
        <Row gap={6} wrap>
          {t('common.calendarNames.weekdaysShort')
            .split(' ')
            .map((weekdayName, index) => (
              <Chip
                key={weekdayName}
                label={weekdayName}
                onPress={() => toggleWorkday(index + 1)}
                selected={workdays.value.includes(index + 1)}
              />
            ))}
        </Row>
        <FieldError code={workdaysState.error?.message} />
      </Column>
      <DateTimeField
        hint={t(validFrom.value ? 'team.targets.validFromHint' : 'team.targets.undatedHint')}
        label={t('team.targets.validFrom')}
        mode="date"
        onChange={validFrom.onChange}
        value={validFrom.value}
      />
      <MutationButton
        isConnected={isConnected}
        label={t('common.save')}
        mutation={mutation}
        onPress={() => void submitForm()}
      />
    </GuardedSheet>
  );
}
