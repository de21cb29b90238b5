import { fireEvent, screen, type userEvent } from '@testing-library/react-native';

import { advanceTime } from './renderApp';

export type User = ReturnType<typeof userEvent.setup>;

export async function pressButton(user: User, name: RegExp | string) {
  await user.press(await screen.findByRole('button', { name }));
  await advanceTime(50);
}

export async function openTab(user: User, name: string) {
  await user.press(screen.getByRole('tab', { name }));
  await advanceTime(50);
}

export async function pickDateTime(user: User, label: string, value: string) {
  await pressButton(user, new RegExp(`^${label}:`));
  fireEvent.changeText(screen.getByTestId('date-time-picker'), value);
  await advanceTime(50);
}

/** Replaces the entry editor's text and waits for the draft to be stored. */
export async function typeEntryText(user: User, text: string) {
  await user.paste(screen.getByLabelText('What happened?'), text);
  await advanceTime(500);
}

/** Documents the only open appointment on Today. */
export async function submitEntry(user: User, { text }: { text: string }) {
  await pressButton(user, /Documentation open/);
  await typeEntryText(user, text);
  await pressButton(user, 'Save entry');
}

/** Chooses optionName in the SelectField with label. */
export async function selectOption(user: User, label: string, optionName: RegExp | string) {
  await pressButton(user, new RegExp(`^${label}:`));
  await pressRadio(user, optionName);
}

export async function pressRadio(user: User, name: RegExp | string) {
  await user.press(screen.getByRole('radio', { name }));
  await advanceTime(50);
}

/** Opens the entry editor from Today, without an appointment. */
export async function startFreeEntry(user: User) {
  await pressButton(user, 'Add entry or visit');
  await pressButton(user, /^New entry/);
}

export async function fillFields(user: User, textsByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await user.paste(screen.getByLabelText(label), text);
  }
}
