import { CATALOG_EXERCISES } from '@ironweek/catalog/exercises/exercise-catalog';
import { createUniqueName } from '@ironweek/core/routines/routine-name';
import { ROUTINE_FOCUSES, type RoutineFocus } from '@ironweek/core/suggestions/routine-templates';
import { suggestRoutine } from '@ironweek/core/suggestions/suggest-routine';
import RefreshCw from '@lucide/icons/icons/refresh-cw';
import SearchX from '@lucide/icons/icons/search-x';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BackHeader } from '../../components/common/BackHeader';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { ChoicePills } from '../../components/common/ChoicePills';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { SectionHeader } from '../../components/common/SectionHeader';
import { Row } from '../../components/common/Stack';
import { Text } from '../../components/common/Text';
import { saveRoutine } from '../../components/routines/routine-actions';
import { formatRoutineTotals } from '../../components/routines/routine-text';
import { SuggestedItemList } from '../../components/routines/SuggestedItemList';
import { TrainingProfilePills } from '../../components/routines/TrainingProfilePills';
import { useEditableSuggestion } from '../../hooks/use-editable-suggestion';
import { useTrainingProfile } from '../../hooks/use-training-profile';
import type { ScreenProps } from '../../navigation/param-lists';
import { generateId, getEntities } from '../../store/entities';
import { spacing } from '../../theme/tokens';

/** `lower` has the same templates as `legs`. */
const FOCUS_OPTIONS = ROUTINE_FOCUSES.filter((focus) => focus !== 'lower');

export function SuggestRoutineScreen({ navigation }: ScreenProps<'SuggestRoutine'>) {
  const { t } = useTranslation();
  const profile = useTrainingProfile();
  const [routineId] = useState(generateId);
  const [options, setOptions] = useState<{ focus: RoutineFocus; seed: number }>({ focus: 'full_body', seed: 0 });
  const generatedRoutine = useMemo(
    () => suggestRoutine({ exercises: CATALOG_EXERCISES, profile, ...options }),
    [profile, options],
  );
  const [{ focus, items }, setRoutine] = useEditableSuggestion(generatedRoutine);
  const name = t(`routines.focus.${focus}`);

  async function saveSuggestion() {
    const otherRoutines = getEntities('routine').filter(({ id }) => id !== routineId);
    const routine = { id: routineId, name: createUniqueName(name, otherRoutines), items };
    if ((await saveRoutine(routine, t('routines.saved', { name: routine.name }))) && navigation.isFocused())
      navigation.goBack();
  }

  const footer = (
    <Row gap="sm">
      <Button
        variant="secondary"
        icon={RefreshCw}
        label={t('routines.suggestion.regenerate')}
        onPress={() => setOptions({ ...options, seed: options.seed + 1 })}
        style={styles.action}
      />
      <Button label={t('routines.save')} onPress={saveSuggestion} style={styles.action} />
    </Row>
  );

  return (
    <Screen header={<BackHeader title={t('routines.suggestion.title')} />} footer={items.length > 0 && footer}>
      <ChoicePills
        role="radio"
        label={t('routines.suggestion.focusLabel')}
        options={FOCUS_OPTIONS}
        selected={[options.focus]}
        getLabel={(option) => t(`routines.focus.${option}`)}
        onPress={(option) => setOptions({ focus: option, seed: 0 })}
      />
      {items.length === 0 ? (
        <EmptyState
          icon={SearchX}
          title={t('routines.suggestion.emptyTitle')}
          message={t('routines.suggestion.emptyMessage')}
        />
      ) : (
        <Card role="group" aria-label={t('routines.suggestion.listLabel')} padding="none">
          <View style={styles.heading}>
            <Text role="heading" variant="value">
              {name}
            </Text>
            <Text color="textSecondary">{formatRoutineTotals(items)}</Text>
          </View>
          <SuggestedItemList items={items} onChange={(editedItems) => setRoutine({ focus, items: editedItems })} />
        </Card>
      )}
      <SectionHeader title={t('routines.profile.title')} />
      <TrainingProfilePills />
    </Screen>
  );
}

const styles = StyleSheet.create({ heading: { padding: spacing.lg, paddingBottom: spacing.xs }, action: { flex: 1 } });
