import { screen } from '@testing-library/react-native';

import { pressButton } from '@test/actions';
import { buildCase, buildEntry } from '@test/factories';
import { renderApp } from '@test/renderApp';

async function openConflict({ localEdits, serverChanges, ...seedData }) {
  const entry = buildEntry({ text: 'Sorted the letters.' });
  const app = await renderApp({
    ...seedData,
    entries: [entry],
    prepare: ({ api }) => api.editEntry(entry.id, serverChanges),
    queuedOperations: localEdits.map((changes, index) => ({
      entry: { ...entry, ...changes, version: index + 2 },
      kind: 'entry',
    })),
  });
  await pressButton(app.user, '1 needs attention');
  await pressButton(app.user, 'Choose a version');
  return { ...app, getServerEntry: () => app.api.database.entries.get(entry.id) };
}

function listDifferences() {
  return screen.getAllByTestId('difference').map(({ props }) => props.children.trim());
}

it('marks the words that only one version has', async () => {
  await openConflict({
    localEdits: [{ text: 'Sorted the letters. Called the housing office.' }],
    serverChanges: { text: 'Opened the letters.' },
  });

  expect(listDifferences()).toEqual(['Sorted', 'Called the housing office.', 'Opened']);
});

it('shows both values of every other field that differs', async () => {
  await openConflict({
    cases: [
      buildCase({ goals: [{ achieved: false, id: 'goal', text: 'Attend school' }] }),
      buildCase({ id: 'second-case', name: 'Jonas Albrecht' }),
    ],
    localEdits: [{ confidential: true, goalId: 'goal', lat: 51.5, lng: 7.4, place: 'School' }],
    serverChanges: {
      appointmentId: 'appointment',
      caseId: 'second-case',
      date: '2027-01-12',
      startTime: '09:00',
    },
  });

  expect(listDifferences().join(' | ')).toBe(
    'Familie Nowak | 11 Jan 2027 | 16:00 | School | 51.50000, 7.40000 | Attend school | None | Yes | ' +
      'Jonas Albrecht | 12 Jan 2027 | 09:00 | None | None | None | Linked | No',
  );
});

it('sends the newest local content on "Keep mine"', async () => {
  const { getServerEntry, user } = await openConflict({
    localEdits: [{ text: 'Mine' }, { text: 'Mine, extended' }],
    serverChanges: { text: 'Theirs' },
  });

  await pressButton(user, 'Keep mine');

  expect(getServerEntry()).toMatchObject({ text: 'Mine, extended', version: 3 });
  expect(screen.getByText('Everything is sent')).toBeOnTheScreen();
});

it('discards all local edits on a confirmed "Keep server"', async () => {
  const { getServerEntry, user } = await openConflict({
    localEdits: [{ text: 'Mine' }, { text: 'Mine, extended' }],
    serverChanges: { text: 'Theirs' },
  });

  await pressButton(user, 'Keep server');
  await pressButton(user, 'Discard mine');

  expect(getServerEntry()).toMatchObject({ text: 'Theirs', version: 2 });
  expect(screen.getByText('Everything is sent')).toBeOnTheScreen();
});

it('keeps an entry confidential that the server version made so', async () => {
  const { getServerEntry, user } = await openConflict({
    localEdits: [{ text: 'Mine' }],
    serverChanges: { confidential: true },
  });

  await pressButton(user, 'Keep mine');

  expect(getServerEntry()).toMatchObject({ confidential: true, text: 'Mine' });
});

it('restores an entry that was deleted on the server', async () => {
  const { getServerEntry, user } = await openConflict({
    localEdits: [{ text: 'Mine' }],
    serverChanges: { deleted: true },
  });
  expect(screen.getByText('The entry is deleted in this version.')).toBeOnTheScreen();

  await pressButton(user, 'Keep mine');

  expect(getServerEntry()).toMatchObject({ deleted: false, text: 'Mine' });
});

it('deletes an entry that was edited on the server after confirmation', async () => {
  const { getServerEntry, user } = await openConflict({
    localEdits: [{ deleted: true }],
    serverChanges: { text: 'Theirs' },
  });

  await pressButton(user, 'Keep mine');
  await pressButton(user, 'Delete');

  expect(getServerEntry().deleted).toBe(true);
});
