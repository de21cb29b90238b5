import { buildAppointment } from '@test/factories';
import { FakeEncryptedStorage } from '@test/fakeStorage';

import { enqueueAppointments } from '../appointmentBatch';
import { Outbox } from '../outbox';

function createOutbox() {
  const storage = new FakeEncryptedStorage();
  return { outbox: new Outbox(storage.openStore('outbox', 'key')), storage };
}

it('queues no appointment of a series if the disk fills up after the first', () => {
  const { outbox, storage } = createOutbox();
  outbox.subscribe(() => {
    storage.isDiskFull = true;
  });

  expect(() => enqueueAppointments(outbox, [buildAppointment(), buildAppointment()])).toThrow();

  expect(outbox.getAll()).toEqual([]);
});
