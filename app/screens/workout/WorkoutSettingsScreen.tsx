import { MAX_BAR_WEIGHT, PLATE_WEIGHT_OPTIONS, type BarbellSetup } from '@ironweek/core/sessions/workout-preferences';
import { union, xor } from 'es-toolkit/array';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHeader } from '../../components/common/BackHeader';
import { ChoicePills } from '../../components/common/ChoicePills';
import { showFailureToast } from '../../components/common/failure-toast';
import { FieldFrame } from '../../components/common/FieldFrame';
import { ListGroup } from '../../components/common/ListGroup';
import { NumberField } from '../../components/common/NumberField';
import { Screen } from '../../components/common/Screen';
import { Column } from '../../components/common/Stack';
import { ToggleRow } from '../../components/common/ToggleRow';
import { RestAlertBanner } from '../../components/workout/RestAlertBanner';
import { RestTimePicker } from '../../components/workout/RestTimePicker';
import { useWeightFormat } from '../../hooks/use-weight-format';
import { formatNumber } from '../../locales/number-formats';
import { updateWorkoutPreferences, useWorkoutPreferences, type WorkoutSettings } from '../../store/workout-preferences';
import { spacing } from '../../theme/tokens';

function saveSettings(buildPatch: (current: WorkoutSettings) => Partial<WorkoutSettings>): void {
  updateWorkoutPreferences(buildPatch).catch(showFailureToast);
}

function BarbellSettings() {
  const { t } = useTranslation();
  const { unit, unitLabel } = useWeightFormat();
  const barbell = useWorkoutPreferences().barbellSetups[unit];
  // The stored value lags behind typing, and has no empty state.
  const [barWeightInput, setBarWeightInput] = useState<number | null>(barbell.barWeight);

  function saveBarbell(buildPatch: (current: BarbellSetup) => Partial<BarbellSetup>) {
    saveSettings(({ barbellSetups }) => ({
      barbellSetups: { ...barbellSetups, [unit]: { ...barbellSetups[unit], ...buildPatch(barbellSetups[unit]) } },
    }));
  }

  function togglePlate(plate: string) {
    saveBarbell((current) => {
      const plateWeights = xor(current.plateWeights, [Number(plate)]);
      return plateWeights.length > 0 ? { plateWeights } : {};
    });
  }

  return (
    <Column gap="lg" style={{ padding: spacing.lg }}>
      <NumberField
        label={t('workout.settings.barWeight')}
        unit={unitLabel}
        value={barWeightInput}
        min={0}
        max={MAX_BAR_WEIGHT}
        onChange={(barWeight) => {
          setBarWeightInput(barWeight);
          saveBarbell(() => ({ barWeight: barWeight ?? 0 }));
        }}
      />
      <FieldFrame label={t('workout.settings.plates')}>
        <ChoicePills
          label={t('workout.settings.plates')}
          options={union(PLATE_WEIGHT_OPTIONS[unit], barbell.plateWeights).map(String)}
          selected={barbell.plateWeights.map(String)}
          getLabel={(plate) => `${formatNumber(Number(plate))} ${unitLabel}`}
          onPress={togglePlate}
        />
      </FieldFrame>
    </Column>
  );
}

export function WorkoutSettingsScreen() {
  const { t } = useTranslation();
  const { defaultRestSec, restAlertEnabled, rpeEnabled } = useWorkoutPreferences();

  return (
    <Screen header={<BackHeader title={t('workout.settings.title')} />}>
      {restAlertEnabled && <RestAlertBanner />}
      <ListGroup title={t('workout.settings.restTimer')} footnote={t('workout.settings.defaultRestHint')}>
        <ToggleRow
          title={t('workout.settings.restAlert')}
          subtitle={t('workout.settings.restAlertHint')}
          value={restAlertEnabled}
          onChange={(value) => saveSettings(() => ({ restAlertEnabled: value }))}
        />
        <Column style={{ padding: spacing.lg }}>
          <RestTimePicker
            label={t('workout.settings.defaultRest')}
            value={defaultRestSec}
            onChange={(value) => saveSettings(() => ({ defaultRestSec: value }))}
          />
        </Column>
      </ListGroup>
      <ListGroup title={t('workout.settings.effort')}>
        <ToggleRow
          title={t('workout.settings.rpe')}
          subtitle={t('workout.settings.rpeHint')}
          value={rpeEnabled}
          onChange={(value) => saveSettings(() => ({ rpeEnabled: value }))}
        />
      </ListGroup>
      <ListGroup title={t('workout.settings.barbell')} footnote={t('workout.settings.platesHint')}>
        <BarbellSettings />
      </ListGroup>
    </Screen>
  );
}
