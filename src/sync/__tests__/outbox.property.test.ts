// OUTBOX_SEQUENCE_COUNT and OUTBOX_SEED select a longer or a different run.
import fc from 'fast-check';

import { MANAGER, NOW, OTHER_WORKER, WORKER } from '@test/factories';
import { advanceClock } from '@test/headlessApp';

import { isResultOf, LATENCY_MS, OutboxSimulation } from './outboxSimulation';

const SEQUENCE_COUNT = Number(process.env.OUTBOX_SEQUENCE_COUNT ?? 100);
const SEED = Number(process.env.OUTBOX_SEED ?? 20_270_114);

const ACTION_WEIGHTS = {
  deleteEntry: 2,
  discardChange: 1,
  editAsManager: 4,
  editEntry: 7,
  injectFault: 4,
  keepChange: 3,
  lockAndUnlock: 1,
  restartProcess: 2,
  revokeSessions: 1,
  saveEntry: 4,
  setConnectivity: 2,
  switchUser: 1,
};

const commandArbitrary = fc.record({
  action: fc.oneof(
    ...Object.entries(ACTION_WEIGHTS).map(([action, weight]) => ({
      arbitrary: fc.constant(action),
      weight,
    })),
  ),
  delayMs: fc.constantFrom(0, LATENCY_MS, 2 * LATENCY_MS, 1500),
  index: fc.nat(179),
});

function expectNoLossOrDuplicate({ savedChanges }, revisions, unsentChangesByUserId) {
  for (const savedChange of savedChanges) {
    const revisionCount = revisions.filter((revision) => isResultOf(revision, savedChange)).length;
    const isRefused = unsentChangesByUserId[savedChange.authorId].some(
      ({ items, state }) =>
        state !== 'pending' &&
        items.some(({ operation }) => isResultOf(operation.entry, savedChange)),
    );
    const isLost = revisionCount === 0 && !isRefused && !savedChange.isWithdrawn;
    // An entry that was restored can be deleted again.
    const isDuplicated = revisionCount > 1 && !savedChange.isDeletion;
    expect({ ...savedChange, isDuplicated, isLost }).toMatchObject({
      isDuplicated: false,
      isLost: false,
    });
  }
}

function expectSaveOrder({ passableEntryIds, savedChanges }, revisions) {
  const lastIndexByScope = new Map();
  for (const revision of revisions.filter(
    ({ deleted, updatedById }) => !deleted && updatedById !== MANAGER.id,
  )) {
    const index = savedChanges.findIndex((savedChange) => isResultOf(revision, savedChange));
    const scope = passableEntryIds.has(revision.id) ? revision.id : revision.updatedById;
    expect(index).toBeGreaterThan(lastIndexByScope.get(scope) ?? -1);
    lastIndexByScope.set(scope, index);
  }
}

function expectSentAsAuthor({ savedChanges }, revisions) {
  for (const { id, updatedById } of revisions.filter(
    (revision) => revision.updatedById !== MANAGER.id,
  )) {
    expect(updatedById).toBe(savedChanges.find(({ entryId }) => entryId === id).authorId);
  }
}

function expectNoUnseenOverwrite({ seenTexts }, revisions) {
  const overwrittenEdits = revisions.filter(
    (edit) =>
      edit.updatedById === MANAGER.id &&
      revisions.some(
        ({ id, updatedById, version }) =>
          id === edit.id && version === edit.version + 1 && updatedById !== MANAGER.id,
      ),
  );
  expect(overwrittenEdits.filter(({ text }) => !seenTexts.has(text))).toEqual([]);
}

async function checkSequence(commands) {
  jest.clearAllTimers();
  jest.setSystemTime(new Date(NOW));
  const simulation = new OutboxSimulation();
  await simulation.app.startProcess();
  for (const { action, delayMs, index } of commands) {
    await simulation.ensureSignedIn();
    await simulation[action](index);
    await advanceClock(delayMs);
  }
  const unsentChangesByUserId = {
    [OTHER_WORKER.id]: await simulation.drainOutbox(OTHER_WORKER),
    [WORKER.id]: await simulation.drainOutbox(WORKER),
  };
  simulation.app.stopProcess();

  const { revisions } = simulation.app.api.database;
  expectNoLossOrDuplicate(simulation, revisions, unsentChangesByUserId);
  expectSaveOrder(simulation, revisions);
  expectSentAsAuthor(simulation, revisions);
  expectNoUnseenOverwrite(simulation, revisions);
}

it(
  'sends every saved change once, in order and as its author, or shows it as refused',
  () =>
    fc.assert(
      fc.asyncProperty(fc.array(commandArbitrary, { maxLength: 50, size: 'max' }), checkSequence),
      {
        numRuns: SEQUENCE_COUNT,
        seed: SEED,
      },
    ),
  120_000 + SEQUENCE_COUNT * 1000,
);
