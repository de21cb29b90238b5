import { buildWorkSession } from '@test/fakeApi/clockRoutes';

import {
  calculateBreakDeadline,
  calculateBreakMinutes,
  calculateRequiredBreakMinutes,
} from '../breaks';
import { toInstant, toLocalTime } from '../calendar';
import { resolveSessionTimes } from '../workSessionForm';
import { applySessionEvents, calculateNetMinutes, calculateWorkedMinutes } from '../workSessions';

function buildInstant(time: string) {
  return toInstant('2027-01-14', time);
}

/** Parses `08:00-12:00`, or `08:00-` without an end. */
function parseInterval(range: string) {
  const [start, end] = range.split('-');
  return { end: end ? buildInstant(end) : null, start: buildInstant(start) };
}

function buildSession(range: string, breakRanges: string[] = []) {
  return buildWorkSession({
    ...parseInterval(range),
    breaks: breakRanges.map((breakRange) => parseInterval(breakRange)),
  });
}

function buildEvent(type, time: string) {
  return { event: { at: buildInstant(time), id: type, type }, workSessionId: 'in' };
}

it.each([
  ['2027-01-11', '21:45', '00:30', 165],
  ['2027-03-27', '22:00', '06:00', 420],
])('counts %s from %s to %s as %i minutes', (date, startTime, endTime, expectedMinutes) => {
  const times = resolveSessionTimes({ breaks: [], date, endTime, startTime });

  expect(calculateNetMinutes(times, times.end)).toBe(expectedMinutes);
});

it.each([
  ['22:00', 960],
  ['22:01', 0],
])('counts a session open since 06:00 at %s as %i minutes', (time, expectedMinutes) => {
  expect(calculateWorkedMinutes(buildSession('06:00-'), buildInstant(time))).toBe(expectedMinutes);
});

it('ends an open break with the clock-out', () => {
  const events = [
    buildEvent('in', '08:00'),
    buildEvent('breakStart', '12:00'),
    buildEvent('out', '12:20'),
  ];

  expect(applySessionEvents([], events)).toMatchObject([
    { breaks: [parseInterval('12:00-12:20')] },
  ]);
});

it.each([1, 2, 3, 4])('ignores the repetition of event %i after a lost response', (eventCount) => {
  const events = [
    buildEvent('in', '08:00'),
    buildEvent('breakStart', '12:00'),
    buildEvent('breakEnd', '12:30'),
    buildEvent('out', '16:00'),
  ];
  const serverSessions = applySessionEvents([], events.slice(0, eventCount));

  const sessions = applySessionEvents(serverSessions, events.slice(eventCount - 1));

  expect(sessions).toEqual(applySessionEvents([], events));
});

it.each([
  [360, 0],
  [361, 30],
  [540, 30],
  [541, 45],
])('requires after %i minutes of work a break of %i', (workedMinutes, expectedMinutes) => {
  expect(calculateRequiredBreakMinutes(workedMinutes, 30)).toBe(expectedMinutes);
});

it('counts breaks and gaps of at least 15 minutes', () => {
  const sessions = [
    buildSession('08:00-12:00', ['09:00-09:14', '10:00-10:15']),
    buildSession('12:20-'),
  ];

  expect(calculateBreakMinutes(sessions, buildInstant('13:00'))).toBe(35);
});

it.each([
  ['no break', '14:00', [['08:00-']]],
  ['a break under 15 minutes', '14:10', [['08:00-', '10:00-10:10']]],
  ['a break of 15 minutes', '16:15', [['08:00-', '10:00-10:15']]],
  ['a short gap between sessions', '14:05', [['08:00-11:00'], ['11:05-']]],
  ['a long gap between sessions', '18:00', [['08:00-11:00'], ['12:00-']]],
])('after %s, a break is due at %s', (_, expectedTime, sessionRanges) => {
  const sessions = sessionRanges.map(([range, ...breakRanges]) => buildSession(range, breakRanges));

  expect(toLocalTime(calculateBreakDeadline(sessions, sessions.at(-1)))).toBe(expectedTime);
});
