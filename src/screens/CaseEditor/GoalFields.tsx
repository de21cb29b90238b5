import type { ReactNode } from 'react';

import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Column, IconButton, Row } from '@/components/atoms';
import { FormTextField, SectionHeading } from '@/components/molecules';
import { MAX_GOALS } from '@/domain/caseForm';

import type { CaseFormControl } from './formValues';

type Props = { control: CaseFormControl };

export function GoalFields({ control }: Props): ReactNode {
  const { t } = useTranslation();
  const { append, fields, remove } = useFieldArray({ control, name: 'goals' });
  return (
    <>
      <SectionHeading title={t('cases.fields.goals')} />
      {fields.map(({ id }, index) => (
        <Row align="flex-start" gap={4} key={id}>
          <Column grow>
            <FormTextField
              control={control}
              label={t('cases.editor.goal', { number: index + 1 })}
              multiline
              name={`goals.${index}.text`}
              submitBehavior="blurAndSubmit"
            />
          </Column>
          <View style={styles.removeButton}>
            <IconButton
              icon={X}
              label={t('cases.editor.removeGoal', { number: index + 1 })}
              onPress={() => remove(index)}
              variant="row"
            />
          </View>
        </Row>
      ))}
      <Button
        disabled={fields.length >= MAX_GOALS}
        icon={Plus}
        label={t('cases.editor.addGoal')}
        onPress={() => append({ text: '' })}
        variant="soft"
      />
    </>
  );
}

const styles = StyleSheet.create({
  removeButton: { marginRight: 6, marginTop: 28 },
});
