// Three-way merge of a manager's input (local) with a case that was saved meanwhile (remote).
import type { CaseContent } from './caseForm';

const VALUE_FIELDS = ['name', 'clientRef', 'helpType', 'welfareOfficeId', 'caseLeadId'] as const;
const LIST_FIELDS = ['assignedWorkerIds', 'approvalPeriods', 'goals'] as const;

export type CaseField = (typeof LIST_FIELDS)[number] | (typeof VALUE_FIELDS)[number];

/** `base` is the content from which both sides started. */
export type CaseVersions = Record<'base' | 'local' | 'remote', CaseContent>;

type ListItem = CaseContent[(typeof LIST_FIELDS)[number]][number];

/** Items are compared by content, because periods and new goals have no stable id. */
function buildItemKey(item: ListItem): string {
  if (typeof item === 'string') {
    return item;
  }
  return 'text' in item
    ? item.text
    : `${item.startDate} ${item.endDate} ${item.grantedMinutesPerMonth} ${item.rateCents}`;
}

function subtractItems<Item extends ListItem>(items: Item[], excludedItems: Item[]): Item[] {
  const excludedKeys = new Set(excludedItems.map((item) => buildItemKey(item)));
  return items.filter((item) => !excludedKeys.has(buildItemKey(item)));
}

/** An item that both sides edited appears twice, which the form reports as an error. */
function mergeItems<Item extends ListItem>(base: Item[], local: Item[], remote: Item[]): Item[] {
  return [
    ...subtractItems(remote, subtractItems(base, local)),
    ...subtractItems(local, [...base, ...remote]),
  ];
}

/** Keeps a reworded goal at its saved index. New goals follow the saved ones. */
function mergeGoals({ base, local, remote }: CaseVersions): CaseContent['goals'] {
  const indexById = new Map(remote.goals.map(({ id }, index) => [id, index]));
  return mergeItems(base.goals, local.goals, remote.goals).sort(
    (a, b) => (indexById.get(a.id) ?? indexById.size) - (indexById.get(b.id) ?? indexById.size),
  );
}

export function findRemoteChanges({ base, remote }: CaseVersions): CaseField[] {
  return [
    ...VALUE_FIELDS.filter((field) => base[field] !== remote[field]),
    ...LIST_FIELDS.filter(
      (field) =>
        base[field].length !== remote[field].length ||
        subtractItems<ListItem>(remote[field], base[field]).length > 0,
    ),
  ];
}

/** Returns the fields that both sides changed to different values. */
export function findConflicts({ base, local, remote }: CaseVersions): CaseField[] {
  return VALUE_FIELDS.filter(
    (field) => new Set([base[field], local[field], remote[field]]).size === 3,
  );
}

/** Combines both sides' changes. A conflict keeps the local value unless it is in remoteFields. */
export function mergeCase(
  { base, local, remote }: CaseVersions,
  remoteFields: CaseField[],
): CaseContent {
  function mergeValue<Field extends (typeof VALUE_FIELDS)[number]>(
    field: Field,
  ): CaseContent[Field] {
    return local[field] === base[field] || remoteFields.includes(field)
      ? remote[field]
      : local[field];
  }

  return {
    approvalPeriods: mergeItems(
      base.approvalPeriods,
      local.approvalPeriods,
      remote.approvalPeriods,
    ),
    assignedWorkerIds: mergeItems(
      base.assignedWorkerIds,
      local.assignedWorkerIds,
      remote.assignedWorkerIds,
    ),
    caseLeadId: mergeValue('caseLeadId'),
    clientRef: mergeValue('clientRef'),
    goals: mergeGoals({ base, local, remote }),
    helpType: mergeValue('helpType'),
    name: mergeValue('name'),
    welfareOfficeId: mergeValue('welfareOfficeId'),
  };
}
