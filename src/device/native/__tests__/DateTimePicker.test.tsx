import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';

import { DateTimePicker } from '../DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  DateTimePickerAndroid: { dismiss: jest.fn(), open: jest.fn() },
  default: jest.fn(),
}));
jest.mock('@/components/molecules', () => ({ Sheet: ({ children }) => children }));

const FIRST_OF_JUNE_IN_BERLIN = new Date('2027-05-31T22:20:00Z');

function renderPicker(platform, props = {}) {
  Platform.OS = platform;
  const callbacks = { onCancel: jest.fn(), onConfirm: jest.fn() };
  render(<DateTimePicker label="Date" mode="date" value="2027-05-03" {...callbacks} {...props} />);
  return { ...callbacks, dialog: DateTimePickerAndroid.open.mock.lastCall?.[0] };
}

beforeEach(() => jest.clearAllMocks());

it("passes value and maximumDate in the organisation's time zone", () => {
  const { dialog } = renderPicker('android', { maximumDate: '2027-05-04' });

  expect(dialog).toMatchObject({
    maximumDate: new Date('2027-05-04T21:59:59.999Z'),
    timeZoneName: 'Europe/Berlin',
    value: new Date('2027-05-02T22:00:00Z'),
  });
});

it("confirms the date in the organisation's time zone", () => {
  const { dialog, onConfirm } = renderPicker('android');

  dialog.onValueChange({}, FIRST_OF_JUNE_IN_BERLIN);

  expect(onConfirm).toHaveBeenCalledWith('2027-06-01');
});

it("keeps a time that today's clock change skips", () => {
  jest.setSystemTime(new Date('2027-03-28T10:00:00Z'));
  const { dialog, onConfirm } = renderPicker('android', { mode: 'time', value: '02:30' });

  dialog.onValueChange({}, dialog.value);

  expect(onConfirm).toHaveBeenCalledWith('02:30');
});

it.each(['onDismiss', 'onError'])('cancels on %s', (callbackName) => {
  const { dialog, onCancel } = renderPicker('android');

  dialog[callbackName]();

  expect(onCancel).toHaveBeenCalled();
});

it('repeats on resume a dismissal that the stopped activity rejected', async () => {
  DateTimePickerAndroid.dismiss.mockRejectedValueOnce(new Error('IllegalStateException'));
  renderPicker('android');
  await screen.unmountAsync();
  const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;

  handleAppStateChange('active');

  expect(DateTimePickerAndroid.dismiss.mock.calls).toEqual([['date'], ['date']]);
});

it('confirms the selection on iOS when Done is pressed', () => {
  const { onConfirm } = renderPicker('ios');
  const [{ onValueChange }] = NativePicker.mock.lastCall;

  act(() => onValueChange({}, FIRST_OF_JUNE_IN_BERLIN));
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm.mock.calls).toEqual([['2027-06-01']]);
});
