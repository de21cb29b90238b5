import type { ReactNode } from 'react';

import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/navigation/types';

import { Card } from '@/components/atoms';
import {
  DateTimeField,
  MemberLabel,
  Notice,
  SegmentedControl,
  StackHeader,
} from '@/components/molecules';
import { announceSuccess, MutationButton } from '@/components/organisms';
import { ScrollScreen } from '@/components/templates';
import { ABSENCE_KINDS, absenceFormSchema, type AbsenceFormValues } from '@/domain/absences';
import { getCurrentDate } from '@/domain/calendar';
import { useIsConnected } from '@/hooks/sync/useIsConnected';
import { useAddAbsence } from '@/hooks/time/useAbsences';
import { useViewedMember } from '@/hooks/time/useViewedMember';
import { useDiscardGuard } from '@/navigation/useDiscardGuard';

export function AbsenceEditorScreen({
  navigation,
  route,
}: ScreenProps<'AbsenceEditor'>): ReactNode {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  const member = useViewedMember(route.params.userId);
  const addition = useAddAbsence(member.id);
  const { control, formState, handleSubmit } = useForm<AbsenceFormValues>({
    defaultValues: { from: getCurrentDate(), kind: 'vacation', to: getCurrentDate() },
    resolver: zodResolver(absenceFormSchema),
  });
  const kind = useController({ control, name: 'kind' });
  const firstDay = useController({ control, name: 'from', rules: { deps: ['to'] } });
  const lastDay = useController({ control, name: 'to' });
  const markSaved = useDiscardGuard(formState.isDirty);

  function changeFirstDay(date: string): void {
    firstDay.field.onChange(date);
    if (lastDay.field.value < date) {
      lastDay.field.onChange(date);
    }
  }

  function submitAbsence(values: AbsenceFormValues): void {
    addition.mutate(values, {
      onSuccess() {
        markSaved();
        announceSuccess(t('time.absences.added'));
        navigation.goBack();
      },
    });
  }

  return (
    <ScrollScreen
      footer={
        <MutationButton
          isConnected={isConnected}
          label={t('common.save')}
          mutation={addition}
          onPress={() => void handleSubmit(submitAbsence)()}
        />
      }
      header={<StackHeader title={t('time.absences.add')} />}
    >
      <MemberLabel name={member.otherName} />
      <SegmentedControl
        label={t('time.absences.kind')}
        onChange={kind.field.onChange}
        options={ABSENCE_KINDS.map((value) => ({ label: t(`time.absenceKinds.${value}`), value }))}
        value={kind.field.value}
      />
      <Card>
        <DateTimeField
          label={t('time.absences.firstDay')}
          mode="date"
          onChange={changeFirstDay}
          value={firstDay.field.value}
        />
        <DateTimeField
          errorCode={lastDay.fieldState.error?.message}
          label={t('time.absences.lastDay')}
          mode="date"
          onChange={lastDay.field.onChange}
          value={lastDay.field.value}
        />
      </Card>
      <Notice message={t('time.absences.effectHint')} />
    </ScrollScreen>
  );
}
