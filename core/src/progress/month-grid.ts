import { chunk } from 'es-toolkit/array';
import { addDays, addMonths, getWeekStart, listDates, type LocalDate, type LocalMonth } from '../dates/local-date';

/** Lists the whole weeks that cover `month`, including the days of the adjacent months. */
export function listMonthWeeks(month: LocalMonth, firstWeekday: number): LocalDate[][] {
  const lastDate = addDays(`${addMonths(month, 1)}-01`, -1);
  const endDate = addDays(getWeekStart(lastDate, firstWeekday), 6);
  return chunk(listDates(getWeekStart(`${month}-01`, firstWeekday), endDate), 7);
}
