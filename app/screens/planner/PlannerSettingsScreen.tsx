import { listWeekdays } from '@ironweek/core/dates/local-date';
import { DEFAULT_PLANNER_PREFERENCES, type PlannerPreferences } from '@ironweek/core/planner/schemas';
import Bell from '@lucide/icons/icons/bell';
import CalendarDays from '@lucide/icons/icons/calendar-days';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionSheet } from '../../components/common/ActionSheet';
import { BackHeader } from '../../components/common/BackHeader';
import { showFailureToast } from '../../components/common/failure-toast';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { TimeField } from '../../components/common/TimeField';
import { ToggleRow } from '../../components/common/ToggleRow';
import { RemindersBlockedBanner } from '../../components/notifications/RemindersBlockedBanner';
import { PlanTools } from '../../components/planner/PlanTools';
import { useFirstWeekday } from '../../hooks/use-first-weekday';
import { useNotificationPermission } from '../../hooks/use-notification-permission';
import { formatWeekday } from '../../locales/date-formats';
import { updateSingleton, useSingleton } from '../../store/entities';
import { spacing } from '../../theme/tokens';

const DEFAULT_REMINDER_TIME = '17:00';

async function savePreferences(patch: Partial<PlannerPreferences>): Promise<void> {
  await updateSingleton('plannerPreferences', DEFAULT_PLANNER_PREFERENCES, patch).catch(showFailureToast);
}

export function PlannerSettingsScreen() {
  const { t } = useTranslation();
  const firstWeekday = useFirstWeekday();
  const { reminderTime } = useSingleton('plannerPreferences', DEFAULT_PLANNER_PREFERENCES);
  const { permission, requestPermission } = useNotificationPermission();
  const [isChoosingWeekday, setIsChoosingWeekday] = useState(false);
  const isReminderOn = reminderTime !== null && permission === 'granted';

  async function toggleReminder(isOn: boolean) {
    if (isOn) await requestPermission();
    await savePreferences({ reminderTime: isOn ? (reminderTime ?? DEFAULT_REMINDER_TIME) : null });
  }

  return (
    <Screen header={<BackHeader title={t('planner.settings.title')} />}>
      <ListGroup>
        <ListRow
          icon={CalendarDays}
          title={t('planner.settings.firstWeekday')}
          value={formatWeekday(firstWeekday)}
          onPress={() => setIsChoosingWeekday(true)}
        />
        <ToggleRow
          icon={Bell}
          title={t('planner.reminder.title')}
          subtitle={t('planner.reminder.description')}
          value={isReminderOn}
          disabled={permission === 'denied'}
          onChange={toggleReminder}
        />
        {isReminderOn && (
          <TimeField
            label={t('planner.reminder.time')}
            value={reminderTime}
            onChange={(time) => savePreferences({ reminderTime: time })}
            style={styles.timeField}
          />
        )}
      </ListGroup>
      <RemindersBlockedBanner />
      <PlanTools />
      <ActionSheet
        isOpen={isChoosingWeekday}
        title={t('planner.settings.firstWeekday')}
        onClose={() => setIsChoosingWeekday(false)}
        actions={listWeekdays(1).map((weekday) => ({
          label: formatWeekday(weekday),
          isSelected: weekday === firstWeekday,
          onPress: () => void savePreferences({ firstWeekday: weekday }),
        }))}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ timeField: { padding: spacing.lg, paddingTop: spacing.md } });
