import { render, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { Platform } from 'react-native';

import { DeviceContext } from '@/context/device';
import { BLANK_CASE_VALUES, type CaseContent, type CaseFormValues } from '@/domain/caseForm';
import { FakeApi } from '@test/fakeApi';
import { createFakePhone } from '@test/fakePhone';
import { runAndSettle } from '@test/renderApp';

import { HelpTypeField } from '../HelpTypeField';

// Jest resolves modules for iOS, so the library's Android view cannot render.
jest.mock('@react-native-picker/picker', () => {
  const { View } = jest.requireActual('react-native');
  return { Picker: Object.assign((props: object) => <View {...props} />, { Item: View }) };
});

function Form() {
  const { control } = useForm<CaseFormValues, unknown, CaseContent>({
    defaultValues: BLANK_CASE_VALUES,
  });
  return <HelpTypeField control={control} />;
}

it('unmounts the Android picker, and with it its dialog, when the app locks', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const phone = createFakePhone(new FakeApi());
  render(
    <DeviceContext value={phone.device}>
      <Form />
    </DeviceContext>,
  );
  expect(screen.getByLabelText('Type of help')).toBeOnTheScreen();

  await runAndSettle(() => phone.setAppStatus('background'));

  expect(screen.queryByLabelText('Type of help')).toBeNull();
});
