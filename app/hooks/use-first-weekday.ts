import { DEFAULT_PLANNER_PREFERENCES } from '@ironweek/core/planner/schemas';
import { once } from 'es-toolkit/function';
import { getCalendars } from 'expo-localization';
import { getDeviceLocale } from '../locales/device-locale';
import { useEngineSelector } from '../store/account-selector';
import { getSingleton } from '../store/entities';

const MONDAY = 1;

type LocaleWithWeekInfo = Intl.Locale & { getWeekInfo?: () => { firstDay: number } };

const getLocaleFirstWeekday = once((): number => {
  // `Intl` numbers the weekdays from 1 for Monday. Hermes has no `Intl.Locale`.
  const locale: LocaleWithWeekInfo | undefined = Intl.Locale && new Intl.Locale(getDeviceLocale());
  if (locale?.getWeekInfo) return locale.getWeekInfo().firstDay % 7;
  // expo-localization numbers them from 1 for Sunday.
  const { firstWeekday } = getCalendars()[0];
  return firstWeekday ? firstWeekday - 1 : MONDAY;
});

export function getFirstWeekday(): number {
  return getSingleton('plannerPreferences', DEFAULT_PLANNER_PREFERENCES).firstWeekday ?? getLocaleFirstWeekday();
}

/** The first day of the week, from the user's setting or else the locale. 0 is Sunday. */
export function useFirstWeekday(): number {
  return useEngineSelector(getFirstWeekday);
}
