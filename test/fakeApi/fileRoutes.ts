import type { Attachment } from '@/domain/attachments';
import type { ServiceMonth, ServiceRecord } from '@/domain/serviceRecords';
import type { Entry } from '@/domain/types';

import { addMinutesToTime } from '@/domain/calendar';

import type { FakeApi } from '.';

import { CASE_ID, NOW, WORKER } from '../factories';
import { authorizeCase, type FakeRequest, Refusal } from './request';

export function buildAttachment(fields: Partial<Attachment> = {}): Attachment {
  return {
    caption: 'Care plan',
    caseId: CASE_ID,
    confidential: false,
    contentType: 'application/pdf',
    entryId: null,
    fileKey: 'file-key',
    fileName: 'Hilfeplan.pdf',
    id: 'attachment',
    kind: 'document',
    sizeBytes: 2048,
    thumbnailFileKey: null,
    uploadedAt: NOW,
    uploadedById: WORKER.id,
    ...fields,
  };
}

function readForm({ body }: FakeRequest) {
  return Object.fromEntries(body as unknown as Iterable<[string, File & string]>);
}

function buildServiceRow({
  confidential,
  date,
  durationMinutes,
  id,
  startTime,
  text,
  version,
}: Entry) {
  return {
    date,
    durationMinutes,
    endTime: addMinutesToTime(startTime, durationMinutes),
    entryId: id,
    startTime,
    text: confidential ? null : text,
    version,
    workerName: confidential ? null : WORKER.displayName,
  };
}

/** Adds the attachment and service-record routes and returns their state. A file's content is its key. */
export function addFileRoutes(api: FakeApi, seededAttachments: Attachment[] = []) {
  const attachments = new Map(seededAttachments.map((attachment) => [attachment.id, attachment]));
  const records: ServiceRecord[] = [];

  function getServiceMonth(month: string): ServiceMonth {
    const signedIds = new Set(records.flatMap((record) => record.entryIds));
    const unsignedRows = [...api.database.entries.values()]
      .filter((entry) => entry.date.startsWith(month) && !signedIds.has(entry.id))
      .map((entry) => buildServiceRow(entry));
    return {
      records: records.filter((record) => record.month === month),
      unsignedMinutes: unsignedRows.reduce((sum, row) => sum + row.durationMinutes, 0),
      unsignedRows,
    };
  }

  function createRecord(request: FakeRequest) {
    const { caseId, entryVersions, id, month, signerName } = readForm(request);
    const { records: earlierRecords, unsignedMinutes, unsignedRows } = getServiceMonth(month);
    if (unsignedRows.some((row) => JSON.parse(entryVersions)[row.entryId] !== row.version)) {
      throw new Refusal(422, 'entries_changed');
    }
    records.push({
      caseId,
      entryIds: unsignedRows.map((row) => row.entryId),
      id,
      month,
      pdfFileKey: `pdf-${id}`,
      pdfSha256: '',
      rows: unsignedRows,
      signedAt: NOW,
      signerName,
      supplementNumber: earlierRecords.length,
      totalMinutes: unsignedMinutes,
    });
    return records.at(-1);
  }

  api.setRoute('GET /files/{key}', ({ pathIds: [key] }) => Buffer.from(key));
  api.setRoute('GET /cases/{id}/attachments', ({ query: { entryId } }) => ({
    items: [...attachments.values()].filter((item) => !entryId || item.entryId === entryId),
    nextCursor: null,
  }));
  api.setRoute('POST /attachments', (request) => {
    const { file, ...fields } = readForm(request);
    authorizeCase(request, fields.caseId);
    attachments.set(
      fields.id,
      buildAttachment({
        ...fields,
        contentType: file.type,
        fileName: file.name,
        sizeBytes: file.size,
      }),
    );
    return attachments.get(fields.id);
  });
  api.setRoute('DELETE /attachments/{id}', ({ pathIds: [id] }) => attachments.delete(id));
  api.setRoute('GET /cases/{id}/service-records/{month}', ({ pathIds: [, month] }) =>
    getServiceMonth(month),
  );
  api.setRoute(
    'POST /service-records',
    (request) => records.find(({ id }) => id === readForm(request).id) ?? createRecord(request),
  );

  return { attachments, records };
}
