import { createQueryClient } from '@/data/queryClient';
import { queryKeys } from '@/data/queryKeys';
import { RequestError } from '@/domain/errors';
import { buildEntry, CASE_ID } from '@test/factories';
import { FakeApi } from '@test/fakeApi';
import { buildAttachment } from '@test/fakeApi/fileRoutes';
import { createFakePhone } from '@test/fakePhone';

import { attachmentHandler } from '../operations/attachment';
import { getUploadPercent } from '../uploadProgress';

/** Sends a file that was queued for entry under CASE_ID. onRequest sees the form and the options. */
async function sendAttachment(entry, onRequest) {
  const { device } = createFakePhone(new FakeApi());
  const queryClient = createQueryClient();
  queryClient.setQueryData(queryKeys.snapshot(), { entries: [entry] });
  const attachment = buildAttachment({ caseId: CASE_ID, entryId: entry.id, id: 'file' });
  const encryptionKey = await device.encryptedFiles.writeFile('file', btoa('%PDF-'));
  const api = {
    async postForm(_url, form, options) {
      onRequest(form, options);
      return { data: attachment };
    },
  };
  await attachmentHandler.send({ ...attachment, encryptionKey }, { api, device, queryClient });
}

it('sends a file to the case that its entry has moved to', async () => {
  const onRequest = jest.fn();

  await sendAttachment(buildEntry({ caseId: 'other-case' }), onRequest);

  expect(onRequest.mock.lastCall[0].get('caseId')).toBe('other-case');
});

it('reports the progress until the upload ends', async () => {
  let percentDuringUpload;

  await sendAttachment(buildEntry(), (_, { onUploadProgress }) => {
    onUploadProgress({ progress: 0.4 });
    percentDuringUpload = getUploadPercent('file');
  });

  expect(percentDuringUpload).toBe(40);
  expect(getUploadPercent('file')).toBeUndefined();
});

it('names the missing entry as the reason for an invalid reference', async () => {
  const upload = sendAttachment(buildEntry(), () => {
    throw new RequestError('invalid_reference', 422);
  });

  await expect(upload).rejects.toMatchObject({ code: 'file_entry_missing', status: 422 });
});
