import { buildRoutineDraft, listSetKeys } from '@ironweek/test/fixtures/workout-drafts';
import { expect, it } from 'vitest';
import { getDeviceInstant } from '../dates/local-date';
import { listStaleDraftTimings, proposeSessionTiming } from './session-timing';
import { tickSet } from './set-sequence';

it.each([
  ['2027-01-04', '12:00', '18:00'],
  ['2027-01-06', '12:00', '11:00'],
  ['2027-01-06', '00:20', '00:00'],
])('proposes for %s, at %s on 2027-01-06, a start at %s', (date, clockTime, expectedTime) => {
  const { startedAt } = proposeSessionTiming(date, getDeviceInstant('2027-01-06', clockTime).getTime());
  expect(startedAt).toBe(getDeviceInstant(date, expectedTime).toISOString());
});

function buildDraftTickedAt(tickedAtMs: number) {
  const draft = {
    ...buildRoutineDraft([{}]),
    date: '2027-01-04',
    startedAt: getDeviceInstant('2027-01-04', '18:00').toISOString(),
  };
  return listSetKeys(draft).reduce((current, setKey) => tickSet(current, setKey, tickedAtMs), draft);
}

it('offers both days for a workout that was opened on Monday and ticked on Wednesday', () => {
  const nowMs = getDeviceInstant('2027-01-06', '12:00').getTime();
  const draft = buildDraftTickedAt(nowMs);

  expect(listStaleDraftTimings(draft, nowMs)).toEqual([
    { date: '2027-01-06', startedAt: getDeviceInstant('2027-01-06', '11:45').toISOString(), endedAtMs: nowMs },
    { date: '2027-01-04', startedAt: draft.startedAt, endedAtMs: getDeviceInstant('2027-01-04', '18:15').getTime() },
  ]);
});

it('keeps the start of a workout that was ticked on time and finished days later', () => {
  const draft = buildDraftTickedAt(getDeviceInstant('2027-01-04', '19:00').getTime());

  expect(listStaleDraftTimings(draft, getDeviceInstant('2027-01-06', '12:00').getTime())).toEqual([]);
});

it('offers both days for a workout during which the clock was set back before its start', () => {
  const nowMs = getDeviceInstant('2026-12-04', '12:00').getTime();
  const draft = buildDraftTickedAt(getDeviceInstant('2027-01-04', '18:30').getTime());

  expect(listStaleDraftTimings(draft, nowMs)).toEqual([
    { date: '2026-12-04', startedAt: getDeviceInstant('2026-12-04', '11:45').toISOString(), endedAtMs: nowMs },
    { date: '2027-01-04', startedAt: draft.startedAt, endedAtMs: getDeviceInstant('2027-01-04', '18:15').getTime() },
  ]);
});

it.each(['1969-12-31', '2200-01-01'])('ends a workout now that was logged while the clock read %s', (date) => {
  const nowMs = getDeviceInstant('2027-01-06', '12:00').getTime();
  const start = getDeviceInstant(date, '19:00');
  const draft = { ...buildDraftTickedAt(start.getTime()), date, startedAt: start.toISOString() };

  expect(listStaleDraftTimings(draft, nowMs)).toEqual([
    { date: '2027-01-06', startedAt: getDeviceInstant('2027-01-06', '11:45').toISOString(), endedAtMs: nowMs },
  ]);
});
