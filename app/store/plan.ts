import { memoizeLast } from '@ironweek/core/common/memoize-last';
import { getDeviceDate, type LocalDate } from '@ironweek/core/dates/local-date';
import type { Plan } from '@ironweek/core/planner/day-plan';
import { findAccount } from '../services/account/current-account';
import { getUser } from './account';
import { getEntities } from './entities';
import { getToday } from './today';

const combinePlan = memoizeLast(
  (versions: Plan['versions'], overrides: Plan['overrides'], timeOff: Plan['timeOff']): Plan => ({
    versions,
    overrides,
    timeOff,
  }),
);
const collectDates = memoizeLast(
  (entities: readonly { date: LocalDate }[]) => new Set(entities.map(({ date }) => date)),
);
const convertToDeviceDate = memoizeLast((timestamp: string) => getDeviceDate(new Date(timestamp)));

/** Keeps its identity until a plan entity changes. */
export function getPlan(): Plan {
  return combinePlan(getEntities('planVersion'), getEntities('planOverride'), getEntities('timeOff'));
}

export function getAppOpenDates(): ReadonlySet<LocalDate> {
  return collectDates(getEntities('appOpen'));
}

/** Returns today while no account is signed in. */
export function getSignUpDate(): LocalDate {
  return findAccount() ? convertToDeviceDate(getUser().createdAt) : getToday();
}
