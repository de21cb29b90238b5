import { screen } from '@testing-library/react-native';

import { pressButton, type User } from '@test/actions';
import { renderCases } from '@test/caseActions';
import { buildCase, MANAGER, NOW } from '@test/factories';
import { advanceTime, runAndSettle } from '@test/renderApp';

const cases = [
  buildCase(),
  buildCase({ clientRef: 'S-77', id: 'active', name: 'Familie Müller' }),
  buildCase({ closedAt: NOW, id: 'closed', name: 'Jonas Albrecht', status: 'closed' }),
  buildCase({ closedAt: NOW, id: 'archived', name: 'Familie Weber', status: 'archived' }),
];

async function searchCases(user: User, text: string) {
  await user.paste(screen.getByLabelText('Search'), text);
  await advanceTime(50);
}

it.each(['Mueller', 's-77'])('finds a case offline with "%s"', async (searchText) => {
  const { phone, user } = await renderCases({ cases });
  await runAndSettle(() => phone.setConnected(false));

  await searchCases(user, searchText);

  expect(screen.getByText('Familie Müller')).toBeOnTheScreen();
  expect(screen.queryByText('Familie Nowak')).toBeNull();
});

it('keeps closed cases behind a filter', async () => {
  const { user } = await renderCases({ cases });
  expect(screen.queryByText('Jonas Albrecht')).toBeNull();

  await user.press(screen.getByRole('radio', { name: 'Closed' }));

  expect(screen.getByText('Jonas Albrecht')).toBeOnTheScreen();
});

it('leads to the closed cases if only they match', async () => {
  const { user } = await renderCases({ cases });
  await searchCases(user, 'jonas');

  await pressButton(user, 'Show closed cases');

  expect(screen.getByText('Jonas Albrecht')).toBeOnTheScreen();
});

it('continues a manager’s search in the archive', async () => {
  const { user } = await renderCases({ cases, signedInAs: MANAGER });
  await searchCases(user, 'Weber');

  await pressButton(user, 'Search the archive');

  expect(screen.getByText('Familie Weber')).toBeOnTheScreen();
});

it('restores a case from the archive as closed', async () => {
  const { api, user } = await renderCases({ cases, signedInAs: MANAGER });
  await pressButton(user, 'Archive');

  await pressButton(user, 'Restore Familie Weber');
  await pressButton(user, 'Restore case');

  expect(api.database.cases.get('archived').status).toBe('closed');
  expect(screen.getByText('No archived cases')).toBeOnTheScreen();
});

it('offers a worker neither the archive nor a new case', async () => {
  await renderCases({ cases: [] });

  expect(screen.getByText('No cases assigned')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Archive|case/ })).toBeNull();
});

it('leads a manager without cases to the editor', async () => {
  const { user } = await renderCases({ cases: [], signedInAs: MANAGER });

  await pressButton(user, 'Create a case');

  expect(screen.getByRole('button', { name: 'Save case' })).toBeOnTheScreen();
});
