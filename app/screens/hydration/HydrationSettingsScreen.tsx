import {
  DEFAULT_HYDRATION_SETTINGS,
  hydrationSettingsSchema,
  WATER_TARGET_RANGE_ML,
} from '@ironweek/core/hydration/schemas';
import { useStore } from '@tanstack/react-form';
import { uniq } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';
import Bell from '@lucide/icons/icons/bell';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BackHeader } from '../../components/common/BackHeader';
import { Card } from '../../components/common/Card';
import { FieldFrame } from '../../components/common/FieldFrame';
import { createSchemaValidation } from '../../components/common/form/schema-validation';
import { useAppForm } from '../../components/common/form/use-app-form';
import { ListGroup } from '../../components/common/ListGroup';
import { Pill } from '../../components/common/Pill';
import { Screen } from '../../components/common/Screen';
import { Column, Row } from '../../components/common/Stack';
import { showToast } from '../../components/common/toast';
import { ToggleRow } from '../../components/common/ToggleRow';
import { AmountPills } from '../../components/hydration/AmountPills';
import { NextReminderNote } from '../../components/hydration/NextReminderNote';
import { RemindersBlockedBanner } from '../../components/notifications/RemindersBlockedBanner';
import { useNotificationPermission } from '../../hooks/use-notification-permission';
import { useUnsavedChangesGuard } from '../../hooks/use-unsaved-changes-guard';
import { formatDuration } from '../../locales/duration-formats';
import type { ScreenProps } from '../../navigation/param-lists';
import { getSingleton, saveEntity } from '../../store/entities';
import { spacing } from '../../theme/tokens';

const COMMON_TARGETS_ML = [2000, 2500, 3000];
const INTERVALS_MIN = [30, 60, 90, 120, 180, 240];
const formSchema = hydrationSettingsSchema.omit({ updatedAt: true });

export function HydrationSettingsScreen({ navigation }: ScreenProps<'HydrationSettings'>) {
  const { t } = useTranslation();
  const { permission, requestPermission } = useNotificationPermission();
  const [defaultValues] = useState(() => getSingleton('hydrationSettings', DEFAULT_HYDRATION_SETTINGS));
  const form = useAppForm({
    defaultValues,
    ...createSchemaValidation(formSchema),
    async onSubmit({ value }) {
      await saveEntity('hydrationSettings', value);
      showToast({ message: t('hydration.settings.saved'), tone: 'success' });
      allowLeave();
      if (navigation.isFocused()) navigation.goBack();
    },
  });
  const settings = useStore(form.store, (state) => state.values);
  const { allowLeave } = useUnsavedChangesGuard(!isEqual(settings, defaultValues));
  const areRemindersOn = settings.remindersEnabled && permission === 'granted';

  async function toggleReminders(isOn: boolean) {
    form.setFieldValue('remindersEnabled', isOn && (await requestPermission()) === 'granted');
  }

  return (
    <Screen
      header={<BackHeader title={t('hydration.settings.title')} />}
      footer={
        <form.AppForm>
          <form.SubmitButton label={t('common.save')} />
        </form.AppForm>
      }
    >
      <form.AppField name="targetMl">
        {(field) => (
          <Card style={styles.target}>
            <field.NumberField
              label={t('hydration.settings.target')}
              unit={t('hydration.unit')}
              kind="integer"
              {...WATER_TARGET_RANGE_ML}
            />
            <AmountPills amountsMl={COMMON_TARGETS_ML} selectedMl={field.state.value} onSelect={field.handleChange} />
          </Card>
        )}
      </form.AppField>
      <RemindersBlockedBanner />
      <ListGroup footnote={t('hydration.settings.explanation')}>
        <ToggleRow
          icon={Bell}
          title={t('hydration.settings.reminders')}
          subtitle={t('hydration.settings.remindersDescription')}
          value={areRemindersOn}
          disabled={permission === 'denied'}
          onChange={toggleReminders}
        />
        {areRemindersOn && (
          <Column gap="md" style={styles.schedule}>
            <Row gap="md" align="flex-start">
              <form.AppField name="startTime">
                {(field) => <field.TimeField label={t('hydration.settings.start')} style={styles.time} />}
              </form.AppField>
              <form.AppField name="endTime">
                {(field) => (
                  <field.TimeField
                    label={t('hydration.settings.end')}
                    hint={settings.endTime <= settings.startTime ? t('hydration.settings.nextDay') : undefined}
                    style={styles.time}
                  />
                )}
              </form.AppField>
            </Row>
            <FieldFrame label={t('hydration.settings.interval')}>
              <Row role="radiogroup" aria-label={t('hydration.settings.interval')} wrap style={styles.intervals}>
                {uniq([...INTERVALS_MIN, defaultValues.intervalMin]).map((intervalMin) => (
                  <Pill
                    key={intervalMin}
                    role="radio"
                    label={formatDuration(intervalMin * 60)}
                    isSelected={intervalMin === settings.intervalMin}
                    onPress={() => form.setFieldValue('intervalMin', intervalMin)}
                    style={styles.interval}
                  />
                ))}
              </Row>
            </FieldFrame>
            <NextReminderNote settings={settings} />
          </Column>
        )}
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  target: { gap: spacing.sm },
  schedule: { padding: spacing.lg },
  time: { flex: 1 },
  intervals: { columnGap: spacing.sm },
  interval: { flexGrow: 1, minWidth: '28%' },
});
