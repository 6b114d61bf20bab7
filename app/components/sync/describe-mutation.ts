import type { Entity } from '@ironweek/core/sync/registry';
import { compact } from 'es-toolkit/array';
import type { LucideIconData } from '@lucide/icons';
import Activity from '@lucide/icons/icons/activity';
import Bandage from '@lucide/icons/icons/bandage';
import CalendarDays from '@lucide/icons/icons/calendar-days';
import ClipboardList from '@lucide/icons/icons/clipboard-list';
import Droplet from '@lucide/icons/icons/droplet';
import Dumbbell from '@lucide/icons/icons/dumbbell';
import SlidersHorizontal from '@lucide/icons/icons/sliders-horizontal';
import Utensils from '@lucide/icons/icons/utensils';
import { formatDate } from '../../locales/date-formats';
import { i18n } from '../../locales/i18n';
import { formatNumber } from '../../locales/number-formats';
import type { Mutation } from '../../services/sync/mutation-queue';
import type { CorruptValue } from '../../services/sync/quarantine';

export interface EntityDescription {
  icon: LucideIconData;
  title: string;
  subtitle: string | undefined;
}

const ICONS: Partial<Record<CorruptValue['type'], LucideIconData>> = {
  customExercise: Dumbbell,
  favoriteExercise: Dumbbell,
  session: Dumbbell,
  workoutDraft: Dumbbell,
  routine: ClipboardList,
  planVersion: CalendarDays,
  planOverride: CalendarDays,
  timeOff: CalendarDays,
  customFood: Utensils,
  meal: Utensils,
  water: Droplet,
  metric: Activity,
  injury: Bandage,
};

function getEntityName(entity: Entity): string | null | undefined {
  if ('name' in entity) return entity.name;
  if ('label' in entity) return entity.label;
  return 'ml' in entity ? i18n.t('sync.waterAmount', { amount: formatNumber(entity.ml) }) : undefined;
}

export function describeMutation(mutation: Mutation): EntityDescription {
  return describeEntity(mutation.type, mutation.type === 'profile' ? undefined : mutation.entity);
}

/** A null `entity` is a deletion. */
export function describeEntity(type: CorruptValue['type'], entity: Entity | null | undefined): EntityDescription {
  const typeLabel = i18n.t(`sync.types.${type}`);
  const name = entity && getEntityName(entity);
  const details = compact([
    name && typeLabel,
    entity && 'date' in entity && formatDate(entity.date),
    entity === null && i18n.t('sync.deleted'),
  ]);
  return {
    icon: ICONS[type] ?? SlidersHorizontal,
    title: name ?? typeLabel,
    subtitle: details.join(' · ') || undefined,
  };
}
