import { screen } from '@testing-library/react-native';

import { pressButton } from '@test/actions';
import { CASE_ID, OTHER_WORKER } from '@test/factories';
import { addFileRoutes, buildAttachment } from '@test/fakeApi/fileRoutes';
import { buildPickedFile } from '@test/fakeFiles';
import { advanceTime, renderApp, runAndSettle } from '@test/renderApp';

const PHOTO = { content: '\u00FF\u00D8\u00FF photo', fileName: null };

async function renderAttachments(seededAttachments = []) {
  const app = await renderApp();
  const { api, phone, user } = app;
  const { attachments } = addFileRoutes(api, seededAttachments);

  async function openAttachments() {
    await runAndSettle(() => phone.openLink(`fallnah://cases/${CASE_ID}`));
    await user.press(await screen.findByRole('radio', { name: 'Attachments' }));
    await advanceTime(50);
  }

  async function openPicker(name = /Choose a document/) {
    await pressButton(user, 'Add attachment');
    await pressButton(user, name);
  }

  async function pickFile(file = buildPickedFile()) {
    await openPicker();
    await runAndSettle(() => phone.closePicker(file));
  }

  async function attachFile() {
    await pickFile();
    await user.paste(screen.getByLabelText('Caption'), ' School report ');
    await pressButton(user, 'Attach');
  }

  await openAttachments();
  return { ...app, attachFile, attachments, openAttachments, openPicker, pickFile };
}

describe('adding', () => {
  it('uploads a file attached offline after a restart and a reconnect', async () => {
    const { attachFile, attachments, phone, restartApp } = await renderAttachments();
    await runAndSettle(() => phone.setConnected(false));
    await attachFile();
    expect(screen.getByRole('button', { name: /School report/ })).toHaveTextContent(/Pending/);

    await restartApp();
    await runAndSettle(() => phone.setConnected(true));

    expect([...attachments.values()]).toMatchObject([
      { caption: 'School report', entryId: null, sizeBytes: 8 },
    ]);
    expect(phone.encryptedFiles.contentsById.size).toBe(0);
  });

  it('encrypts a picked file at once and sends nothing before it is confirmed', async () => {
    const { attachments, phone, pickFile } = await renderAttachments();
    const file = buildPickedFile();

    await pickFile(file);

    expect(file.isDeleted).toBe(true);
    expect(phone.encryptedFiles.contentsById.size).toBe(1);
    expect(attachments.size).toBe(0);
  });

  it('keeps a photo that arrives while the app is locked', async () => {
    const { attachments, openPicker, phone, user } = await renderAttachments();
    await openPicker(/Take a photo/);
    await runAndSettle(() => phone.setAppStatus('background'));

    await runAndSettle(() => phone.closePicker(buildPickedFile(PHOTO)));
    await runAndSettle(() => phone.setAppStatus('active'), 500);
    await pressButton(user, 'Attach');

    expect([...attachments.values()]).toMatchObject([{ fileName: 'Foto-2027-01-14-1312.jpg' }]);
  });

  it('keeps an unconfirmed photo when the process ends', async () => {
    const { openAttachments, pickFile, restartApp } = await renderAttachments();
    await pickFile(buildPickedFile(PHOTO));

    await restartApp();
    await openAttachments();

    expect(screen.getByRole('button', { name: /Foto-/ })).toHaveTextContent(/Not attached yet/);
  });

  it.each([
    [{ content: '' }, /file is empty/],
    [{ sizeBytes: 15 * 1024 * 1024 + 1 }, /larger than 15 MB/],
    [{ content: 'MZ\0\0' }, /type of file cannot be attached/],
  ])('refuses %j before queueing, with the reason', async (fields, expectedMessage) => {
    const { phone, pickFile } = await renderAttachments();
    const file = buildPickedFile(fields);

    await pickFile(file);

    expect(screen.getByText(expectedMessage)).toBeVisible();
    expect(phone.encryptedFiles.contentsById.size).toBe(0);
    expect(file.isDeleted).toBe(true);
  });

  it('says so when the storage is full', async () => {
    const { phone, pickFile } = await renderAttachments();
    phone.encryptedFiles.isDiskFull = true;

    await pickFile();

    expect(screen.getByText(/storage is full/)).toBeVisible();
  });

  it('offers Settings when the camera permission is denied', async () => {
    const { openPicker, phone, user } = await renderAttachments();
    phone.permissions.camera = 'denied';

    await openPicker(/Take a photo/);
    await pressButton(user, 'Open Settings');

    expect(phone.device.permissions.openSettings).toHaveBeenCalled();
  });
});

describe('uploading', () => {
  it('shows a progress bar while the request runs', async () => {
    const { api, attachFile } = await renderAttachments();
    api.setRoute('POST /attachments', () => new Promise(() => undefined));

    await attachFile();

    expect(screen.getByLabelText('Upload')).toBeVisible();
  });

  it('creates one attachment when the response is lost', async () => {
    const { api, attachFile, attachments, phone } = await renderAttachments();
    api.failNextRequest('POST /attachments', 'lostResponse');

    await attachFile();
    await advanceTime(2000);

    expect(attachments.size).toBe(1);
    expect(screen.getAllByText('School report')).toHaveLength(1);
    expect(phone.encryptedFiles.contentsById.size).toBe(0);
  });

  it('retries a refused file on request', async () => {
    const { api, attachFile, attachments, user } = await renderAttachments();
    api.failNextRequest('POST /attachments', 403);
    await attachFile();

    await pressButton(user, /Not accepted/);
    await pressButton(user, 'Try again');

    expect([...attachments.values()]).toMatchObject([{ caption: 'School report' }]);
  });

  it('deletes the content of a discarded file', async () => {
    const { api, attachFile, phone, user } = await renderAttachments();
    api.failNextRequest('POST /attachments', 403);
    await attachFile();

    await pressButton(user, /Not accepted/);
    await pressButton(user, 'Discard');
    await pressButton(user, 'Discard');

    expect(screen.queryByText('School report')).toBeNull();
    expect(phone.encryptedFiles.contentsById.size).toBe(0);
  });

  it('marks a file whose content is missing as failed', async () => {
    const { attachFile, phone } = await renderAttachments();
    await runAndSettle(() => phone.setConnected(false));
    await attachFile();

    phone.encryptedFiles.contentsById.clear();
    await runAndSettle(() => phone.setConnected(true));

    expect(screen.getByText(/no longer on this phone/)).toBeVisible();
  });
});

describe('an uploaded file', () => {
  it('opens in the viewer and can be shared from there', async () => {
    const { phone, user } = await renderAttachments([buildAttachment()]);

    await pressButton(user, /^Care plan/);
    expect(screen.getByTestId('pdf-view')).toBeVisible();
    await pressButton(user, 'Share');

    expect(phone.sharedFiles).toEqual([
      { base64: btoa('file-key'), contentType: 'application/pdf', fileName: 'Hilfeplan.pdf' },
    ]);
  });

  it('leaves memory when the viewer closes', async () => {
    const { phone, user } = await renderAttachments([buildAttachment()]);
    await pressButton(user, /^Care plan/);
    await pressButton(user, 'Back');
    await runAndSettle(() => phone.setConnected(false));

    await pressButton(user, /^Care plan/);

    expect(screen.getByText('You are offline')).toBeOnTheScreen();
  });

  it('is not restored from the read cache', async () => {
    const { openAttachments, phone, restartApp } = await renderAttachments([
      buildAttachment({ thumbnailFileKey: 'thumbnail-key' }),
    ]);
    expect(
      await screen.findByTestId('thumbnail', { includeHiddenElements: true }),
    ).toBeOnTheScreen();
    await runAndSettle(() => phone.setConnected(false));

    await restartApp();
    await openAttachments();

    expect(screen.getByText('Care plan')).toBeVisible();
    expect(screen.queryByTestId('thumbnail', { includeHiddenElements: true })).toBeNull();
  });

  it('is not shared if the app locks during its download', async () => {
    const { api, phone, user } = await renderAttachments([buildAttachment()]);
    let finishDownload;
    api.setRoute('GET /files/{key}', () => new Promise((resolve) => (finishDownload = resolve)));
    await pressButton(user, 'Actions for Care plan');
    await pressButton(user, 'Share');

    await runAndSettle(() => phone.setAppStatus('background'));
    await runAndSettle(() => finishDownload(Buffer.from('content')));

    expect(phone.sharedFiles).toEqual([]);
  });

  it('can be removed by its uploader', async () => {
    const { attachments, user } = await renderAttachments([buildAttachment()]);

    await pressButton(user, 'Actions for Care plan');
    await pressButton(user, 'Remove');
    await pressButton(user, 'Remove');

    expect(attachments.size).toBe(0);
    expect(screen.queryByText('Care plan')).toBeNull();
  });

  it('cannot be removed by another worker', async () => {
    const { user } = await renderAttachments([buildAttachment({ uploadedById: OTHER_WORKER.id })]);

    await pressButton(user, 'Actions for Care plan');

    expect(screen.queryByRole('button', { name: 'Remove' })).toBeNull();
  });
});
