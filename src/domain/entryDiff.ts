import { diffWordsWithSpace } from 'diff';

import type { Entry } from './types';

/** The diff takes quadratic time in the number of edits. Beyond this many, both texts are marked whole. */
const MAX_EDIT_LENGTH = 800;

const FIELD_VALUES = {
  appointment: (entry: Entry) => entry.appointmentId,
  case: (entry: Entry) => entry.caseId,
  confidential: (entry: Entry) => entry.confidential,
  date: (entry: Entry) => entry.date,
  goal: (entry: Entry) => entry.goalId,
  location: (entry: Entry) => [entry.lat, entry.lng].join(','),
  place: (entry: Entry) => entry.place ?? '',
  startTime: (entry: Entry) => entry.startTime,
};

export type DetailField = keyof typeof FIELD_VALUES;
export type TextSegment = { isChanged: boolean; text: string };

const DISPLAY_ORDER: DetailField[] = [
  'case',
  'date',
  'startTime',
  'place',
  'location',
  'goal',
  'appointment',
  'confidential',
];

/** Returns the fields that differ, apart from text, duration and deletion. */
export function findChangedFields(localEntry: Entry, serverEntry: Entry): DetailField[] {
  return DISPLAY_ORDER.filter(
    (field) => FIELD_VALUES[field](localEntry) !== FIELD_VALUES[field](serverEntry),
  );
}

/** Joins changed words and the spaces between them, so that a rewritten phrase is marked as one. */
function joinSegments(segments: TextSegment[]): TextSegment[] {
  const joinedSegments: TextSegment[] = [];
  for (const [index, segment] of segments.entries()) {
    const previous = joinedSegments.at(-1);
    const isInnerSpace =
      segment.text === ' ' && previous?.isChanged && segments[index + 1]?.isChanged;
    if (previous && (isInnerSpace || previous.isChanged === segment.isChanged)) {
      previous.text += segment.text;
    } else {
      joinedSegments.push({ ...segment });
    }
  }
  return joinedSegments;
}

/** Splits each text into segments, marking those that the other text lacks. */
export function diffTexts(
  localText: string,
  serverText: string,
): Record<'local' | 'server', TextSegment[]> {
  const changes = diffWordsWithSpace(serverText, localText, { maxEditLength: MAX_EDIT_LENGTH }) ?? [
    { added: false, removed: true, value: serverText },
    { added: true, removed: false, value: localText },
  ];
  return {
    local: joinSegments(
      changes
        .filter(({ removed }) => !removed)
        .map(({ added, value }) => ({ isChanged: added, text: value })),
    ),
    server: joinSegments(
      changes
        .filter(({ added }) => !added)
        .map(({ removed, value }) => ({ isChanged: removed, text: value })),
    ),
  };
}
