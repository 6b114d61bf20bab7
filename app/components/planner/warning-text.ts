import type { PlanWarning } from '@ironweek/core/planner/plan-warnings';
import type { WarningFix } from '@ironweek/core/planner/warning-fixes';
import { isFreeDay } from '@ironweek/core/planner/week-view';
import { formatDate } from '../../locales/date-formats';
import { i18n } from '../../locales/i18n';
import { formatList } from '../../locales/list-format';
import { formatBodyAreas } from '../injuries/injury-text';
import { describeAssignment, describeMove, getDayTitle } from './day-text';

export function describeWarning(warning: PlanWarning): string {
  switch (warning.kind) {
    case 'recovery': {
      const [first, second] = warning.days;
      const muscles = warning.muscles.map((muscle) => i18n.t(`taxonomy.muscle.${muscle}`));
      return i18n.t('planner.warnings.recovery', {
        muscles: formatList(muscles.map((name, index) => (index > 0 ? name.toLocaleLowerCase() : name))),
        first: formatDate(first.date, 'weekdayShort'),
        second: formatDate(second.date, 'weekdayShort'),
      });
    }
    case 'no_rest':
      return i18n.t('planner.warnings.noRest');
    case 'injury':
      return i18n.t(`planner.warnings.injury.${warning.status}`, {
        name: warning.routine.name,
        areas: formatBodyAreas(warning.bodyAreas),
      });
  }
}

/** A longer routine name is replaced by its weekday on a button. */
const MAX_BUTTON_NAME_LENGTH = 8;

export function getFixLabel(fix: WarningFix): string {
  if (fix.kind === 'substitute') return i18n.t('planner.fixes.substitute');
  if (fix.kind === 'rest') return i18n.t('planner.fixes.rest', { day: formatDate(fix.day.date, 'weekdayShort') });
  const source = formatDate(fix.source.date, 'weekdayShort');
  const target = formatDate(fix.target.date, 'weekdayShort');
  if (!isFreeDay(fix.target)) return i18n.t('planner.fixes.swap', { source, target });
  const name = getDayTitle(fix.source);
  return i18n.t('planner.fixes.move', { source: name.length > MAX_BUTTON_NAME_LENGTH ? source : name, target });
}

export function describeAppliedFix(fix: WarningFix): string {
  if (fix.kind === 'rest') return describeAssignment(i18n.t('planner.state.rest'), fix.day.date, fix.scope);
  if (fix.kind === 'substitute') return i18n.t('planner.toast.substituted', { name: fix.routine.name });
  const change = describeMove(fix.source, fix.target);
  return fix.scope === 'every_week' ? i18n.t('planner.toast.everyWeek', { change }) : change;
}
