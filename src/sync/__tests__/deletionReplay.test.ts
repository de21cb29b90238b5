import { buildEntry } from '@test/factories';
import { advanceClock, startHeadlessApp } from '@test/headlessApp';

it('completes a deletion whose response was lost before its case was archived', async () => {
  const entry = buildEntry();
  const app = await startHeadlessApp({ entries: [entry] });
  app.api.failNextRequest('DELETE /entries', 'lostResponse');
  app.editEntry(entry, { deleted: true });
  await advanceClock();

  app.api.editCase({ status: 'archived' });
  await advanceClock(5000);

  expect(app.getUnsentChanges()).toEqual([]);
});
