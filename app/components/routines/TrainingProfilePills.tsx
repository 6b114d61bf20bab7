import { findEquipmentPreset } from '@ironweek/core/accounts/equipment-presets';
import type { ProfileUpdate } from '@ironweek/core/accounts/user';
import { listInjuredAreas } from '@ironweek/core/injuries/injury-warning';
import ChevronDown from '@lucide/icons/icons/chevron-down';
import ShieldCheck from '@lucide/icons/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { updateProfile, useUser } from '../../store/account';
import { useEntities } from '../../store/entities';
import { sizes, spacing } from '../../theme/tokens';
import { showFailureToast } from '../common/failure-toast';
import { Icon } from '../common/Icon';
import { Pill } from '../common/Pill';
import { Sheet } from '../common/Sheet';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';
import { formatBodyAreas } from '../injuries/injury-text';
import { EquipmentPicker } from '../onboarding/EquipmentPicker';
import { GoalPicker } from '../onboarding/GoalPicker';
import { LevelPicker } from '../onboarding/LevelPicker';

type ProfileField = 'goal' | 'level' | 'equipment';

/** Shows what suggestions are based on, and edits it in the user's profile. */
export function TrainingProfilePills() {
  const { t } = useTranslation();
  const { goal, level, equipment } = useUser();
  const injuredAreas = listInjuredAreas(useEntities('injury'), 'active');
  const [editedField, setEditedField] = useState<ProfileField | null>(null);
  const preset = findEquipmentPreset(equipment);
  const values: [ProfileField, string][] = [
    ['goal', t(`taxonomy.goal.${goal}`)],
    ['level', t(`taxonomy.level.${level}`)],
    ['equipment', preset ? t(`onboarding.equipment.presets.${preset}.title`) : t('routines.profile.ownEquipment')],
  ];

  function saveProfile(patch: ProfileUpdate) {
    if (!patch.equipment) setEditedField(null);
    updateProfile(patch).catch(showFailureToast);
  }

  return (
    <Column gap="xs">
      <Row wrap style={styles.pills}>
        {values.map(([field, value]) => (
          <Pill
            key={field}
            label={value}
            aria-label={[t(`routines.profile.${field}`), value].join(', ')}
            trailingIcon={ChevronDown}
            onPress={() => setEditedField(field)}
          />
        ))}
      </Row>
      {injuredAreas.length > 0 && (
        <Row gap="sm">
          <Icon icon={ShieldCheck} color="success" size={sizes.iconSmall} />
          <Text color="textSecondary" style={styles.note}>
            {t('routines.profile.sparedAreas', { areas: formatBodyAreas(injuredAreas) })}
          </Text>
        </Row>
      )}
      {editedField && (
        <Sheet
          isOpen
          title={t(`routines.profile.${editedField}`)}
          subtitle={t('routines.profile.savedNote')}
          onClose={() => setEditedField(null)}
        >
          {editedField === 'goal' && <GoalPicker value={goal} onChange={(value) => saveProfile({ goal: value })} />}
          {editedField === 'level' && <LevelPicker value={level} onChange={(value) => saveProfile({ level: value })} />}
          {editedField === 'equipment' && (
            <EquipmentPicker value={equipment} onChange={(value) => saveProfile({ equipment: value })} />
          )}
        </Sheet>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ pills: { columnGap: spacing.xs }, note: { flex: 1 } });
