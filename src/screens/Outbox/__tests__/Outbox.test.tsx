import { screen, within } from '@testing-library/react-native';

import { pressButton, typeEntryText } from '@test/actions';
import { buildAppointment, buildCase, buildEntry, CASE_ID, NOW } from '@test/factories';
import { buildPickedFile } from '@test/fakeFiles';
import { advanceTime, renderApp, runAndSettle } from '@test/renderApp';

const ATTACHMENT_OPERATION = {
  caption: '',
  caseId: CASE_ID,
  contentType: 'application/pdf',
  encryptionKey: 'key-attachment',
  entryId: null,
  fileName: 'Hilfeplan.pdf',
  id: 'attachment',
  kind: 'attachment',
  sizeBytes: 8,
};

function buildEntryOperation(fields = {}) {
  return { entry: buildEntry({ text: 'Home visit', ...fields }), kind: 'entry' };
}

async function openOutbox(options) {
  const app = await renderApp({ queuedOperations: [buildEntryOperation()], ...options });
  await pressButton(app.user, /^(\d pending|\d needs? attention|All synced)$/);
  return app;
}

function openOutboxWithClosedCase() {
  return openOutbox({ cases: [buildCase({ status: 'closed' })] });
}

/** Leaves every write without a response. */
function suspendWrites({ api }) {
  for (const route of ['PUT /entries/{id}', 'POST /attachments']) {
    api.setRoute(route, () => new Promise(() => undefined));
  }
}

async function answerDiscardPrompt(user, name) {
  await pressButton(user, 'Discard');
  await user.press(
    within(screen.getByLabelText('Discard for good?')).getByRole('button', { name }),
  );
  await advanceTime(50);
}

it('lists every kind of item with its state', async () => {
  await openOutbox({
    prepare({ api, phone }) {
      suspendWrites({ api });
      phone.encryptedFiles.contentsById.set('attachment', btoa('%PDF-1.7'));
    },
    queuedOperations: [
      buildEntryOperation(),
      { appointment: buildAppointment(), kind: 'appointment' },
      { event: { at: NOW, id: 'event', type: 'in' }, kind: 'clockEvent', workSessionId: 'event' },
      ATTACHMENT_OPERATION,
    ],
  });

  expect(screen.getByText('Entry · Mon, 11 Jan, 16:00–16:45')).toBeOnTheScreen();
  expect(screen.getByText('Appointment · Today, 11:00')).toBeOnTheScreen();
  expect(screen.getByText('Time clock · Today, 13:12')).toBeOnTheScreen();
  expect(screen.getByText('Attachment · Hilfeplan.pdf')).toBeOnTheScreen();
  expect(screen.getAllByText('Pending')).toHaveLength(4);
});

it('shows the time of the last sync after an offline restart', async () => {
  const { phone, restartApp, user } = await renderApp();
  phone.isConnected = false;
  jest.setSystemTime(new Date('2027-01-15T08:00:00Z'));
  await restartApp();

  await pressButton(user, 'All synced');

  expect(screen.getByText('Yesterday, 13:12')).toBeOnTheScreen();
});

it('sends at once on "Sync now" instead of waiting for the backoff', async () => {
  const { user } = await openOutbox({
    prepare: ({ api }) => api.failNextRequest('PUT /entries', 503),
  });
  expect(screen.getByText('Pending')).toBeOnTheScreen();

  await pressButton(user, 'Sync now');

  expect(screen.getByText('Everything is sent')).toBeOnTheScreen();
});

it('shows the reason and the whole text of an entry whose case is gone', async () => {
  const text = 'Long observation. '.repeat(500).trim();

  await openOutbox({ cases: [], queuedOperations: [buildEntryOperation({ text })] });

  expect(screen.getByText(/^No access: .* Ask your manager/)).toBeOnTheScreen();
  expect(screen.getByText(text)).not.toHaveProp('numberOfLines');
  expect(screen.getByText(text)).toHaveProp('selectable', true);
});

it('sends a failed entry on retry once its case is reopened', async () => {
  const { api, user } = await openOutboxWithClosedCase();
  api.editCase({ status: 'active' });

  await pressButton(user, 'Try again');

  expect(api.database.revisions).toMatchObject([{ text: 'Home visit' }]);
});

it('replaces a failed entry by its edit, without the refused reference', async () => {
  const { api, user } = await openOutbox({
    queuedOperations: [buildEntryOperation({ appointmentId: 'unknown' })],
  });

  await pressButton(user, 'Edit');
  await typeEntryText(user, 'Corrected');
  await pressButton(user, 'Save entry');

  expect(api.database.revisions).toMatchObject([
    { appointmentId: null, text: 'Corrected', version: 1 },
  ]);
});

it('saves the edit of a locked entry as a new entry', async () => {
  const entry = buildEntry({ lockReason: 'signed' });
  const { api, phone, user } = await openOutbox({
    entries: [entry],
    queuedOperations: [
      buildEntryOperation({ confidential: true, id: entry.id, text: 'Addendum', version: 2 }),
    ],
  });

  await pressButton(user, 'Save as new entry');
  await pressButton(user, 'Create draft');
  await pressButton(user, 'Save entry');

  expect([...api.database.entries.values()]).toMatchObject([
    entry,
    { confidential: true, text: 'Addendum' },
  ]);
  expect(phone.encryptedStorage.dumpStores('outbox')).not.toContain('Addendum');
});

it.each([
  ['Cancel', true],
  ['Discard', false],
])('after "%s" in the discard prompt, the text is stored: %s', async (answer, isStored) => {
  const { phone, user } = await openOutboxWithClosedCase();

  await answerDiscardPrompt(user, answer);

  expect(phone.encryptedStorage.dumpStores('outbox').includes('Home visit')).toBe(isStored);
});

it('deletes the file of a discarded attachment', async () => {
  const { phone, user } = await openOutbox({
    prepare(environment) {
      environment.api.failNextRequest('POST /attachments', 403);
      environment.phone.encryptedFiles.contentsById.set('attachment', btoa('%PDF-1.7'));
    },
    queuedOperations: [ATTACHMENT_OPERATION],
  });

  await answerDiscardPrompt(user, 'Discard');

  expect(phone.encryptedFiles.contentsById.size).toBe(0);
});

it('says that an attachment waits for its failed entry', async () => {
  await openOutbox({
    cases: [],
    queuedOperations: [
      buildEntryOperation({ id: 'entry' }),
      { ...ATTACHMENT_OPERATION, entryId: 'entry' },
    ],
  });

  expect(screen.getByText(/Waits until you have resolved/)).toBeOnTheScreen();
});

it('shows a banner for work that is unsent after four hours', async () => {
  const { phone } = await openOutbox({ prepare: suspendWrites });
  jest.setSystemTime(new Date('2027-01-14T16:12:00Z'));

  await runAndSettle(() => phone.setAppStatus('active'));

  expect(screen.getByText(/waiting for over four hours/)).toBeOnTheScreen();
});

it('asks for the notification permission only once work waits offline', async () => {
  const { phone } = await renderApp({
    prepare(environment) {
      suspendWrites(environment);
      environment.phone.permissions.notifications = 'undetermined';
      jest.spyOn(environment.phone.device.permissions, 'request');
    },
    queuedOperations: [buildEntryOperation()],
  });
  expect(phone.device.permissions.request).not.toHaveBeenCalled();

  await runAndSettle(() => phone.setConnected(false));

  expect(phone.device.permissions.request.mock.calls).toEqual([['notifications']]);
});

describe('a file that is picked but not confirmed', () => {
  async function openOutboxWithUnconfirmedFile() {
    const { phone, restartApp, user } = await renderApp();
    await runAndSettle(() => phone.setConnected(false));
    await runAndSettle(() => phone.openLink(`fallnah://cases/${CASE_ID}`));
    await user.press(await screen.findByRole('radio', { name: 'Attachments' }));
    await pressButton(user, 'Add attachment');
    await pressButton(user, /Choose a document/);
    await runAndSettle(() => phone.closePicker(buildPickedFile()));
    await restartApp();
    await pressButton(user, '1 needs attention');
    return user;
  }

  it('is not shown as refused', async () => {
    await openOutboxWithUnconfirmedFile();

    expect(screen.getByText('Not attached yet')).toBeOnTheScreen();
    expect(screen.queryByText('Not accepted')).toBeNull();
  });

  it('leads to the attachments of its case', async () => {
    const user = await openOutboxWithUnconfirmedFile();

    await pressButton(user, 'Open attachments');

    expect(screen.getByRole('radio', { name: 'Attachments' })).toBeChecked();
  });
});
