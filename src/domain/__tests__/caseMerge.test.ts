import { buildCase } from '@test/factories';

import { type CaseContent, extractCaseContent } from '../caseForm';
import { findConflicts, findRemoteChanges, mergeCase } from '../caseMerge';

const SCHOOL = { id: 'school', text: 'School' };
const SPORT = { id: 'sport', text: 'Sport' };
const base = {
  ...extractCaseContent(buildCase({ assignedWorkerIds: ['a', 'b'] })),
  goals: [SCHOOL, SPORT],
};

function buildVersions(localChanges: Partial<CaseContent>, remoteChanges: Partial<CaseContent>) {
  return { base, local: { ...base, ...localChanges }, remote: { ...base, ...remoteChanges } };
}

it('keeps changes to different fields', () => {
  const versions = buildVersions({ name: 'Local' }, { clientRef: 'Remote' });

  expect(mergeCase(versions, [])).toEqual({ ...base, clientRef: 'Remote', name: 'Local' });
});

it('finds a conflict only where both sides chose different values', () => {
  const versions = buildVersions(
    { clientRef: 'Same', name: 'Local' },
    { caseLeadId: 'a', clientRef: 'Same', name: 'Remote' },
  );

  expect(findConflicts(versions)).toEqual(['name']);
});

it('lists the fields that the remote side changed', () => {
  const versions = buildVersions(
    { name: 'Local' },
    { assignedWorkerIds: ['b', 'a'], clientRef: 'Remote', goals: [SCHOOL] },
  );

  expect(findRemoteChanges(versions)).toEqual(['clientRef', 'goals']);
});

it('applies the additions and removals of both sides to a list', () => {
  const versions = buildVersions(
    { assignedWorkerIds: ['b', 'c'] },
    { assignedWorkerIds: ['a', 'd'] },
  );

  expect(mergeCase(versions, []).assignedWorkerIds.sort()).toEqual(['c', 'd']);
});

it('keeps a reworded goal at its index', () => {
  const rewordedGoal = { ...SCHOOL, text: 'School daily' };
  const versions = buildVersions(
    { goals: [SCHOOL, SPORT, { text: 'Sleep' }] },
    { goals: [rewordedGoal, SPORT] },
  );

  expect(mergeCase(versions, []).goals).toEqual([rewordedGoal, SPORT, { text: 'Sleep' }]);
});

it('keeps the saved id of a goal that both sides added', () => {
  const savedGoal = { id: 'sleep', text: 'Sleep' };
  const versions = buildVersions({ goals: [{ text: 'Sleep' }] }, { goals: [savedGoal] });

  expect(mergeCase(versions, []).goals).toEqual([savedGoal]);
});

it('keeps both edits of one period', () => {
  const [period] = base.approvalPeriods;
  const versions = buildVersions(
    { approvalPeriods: [{ ...period, rateCents: 7000 }] },
    { approvalPeriods: [{ ...period, rateCents: 6500 }] },
  );

  expect(mergeCase(versions, []).approvalPeriods).toMatchObject([
    { rateCents: 6500 },
    { rateCents: 7000 },
  ]);
});
