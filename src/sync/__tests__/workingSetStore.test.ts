import { CASE_ID } from '@test/factories';
import { startHeadlessApp } from '@test/headlessApp';

it('returns the same working set after a case view is queued', async () => {
  const app = await startHeadlessApp();
  const workingSet = app.getWorkingSet();

  app.session.outbox.enqueue({
    at: new Date().toISOString(),
    caseId: CASE_ID,
    id: 'view-id',
    kind: 'caseView',
  });

  expect(app.getWorkingSet()).toBe(workingSet);
});
