import { screen } from '@testing-library/react-native';

import { openTab, pressButton, typeEntryText } from '@test/actions';
import { renderApp } from '@test/renderApp';

it('leads back to a draft that was started from the case', async () => {
  const { user } = await renderApp();
  await openTab(user, 'Cases');
  await pressButton(user, /Familie Nowak/);
  await pressButton(user, 'New entry');
  await typeEntryText(user, 'Half a sentence');
  await pressButton(user, 'Back');

  await pressButton(user, 'Continue writing');

  expect(screen.getByLabelText('What happened?')).toHaveDisplayValue('Half a sentence');
});
