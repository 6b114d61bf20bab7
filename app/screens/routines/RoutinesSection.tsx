import { findRoutineInjuryWarning } from '@ironweek/core/planner/plan-warnings';
import { listRoutineEntries, type RoutineListEntry } from '@ironweek/core/routines/routine-list';
import type { RoutineFields } from '@ironweek/core/routines/schemas';
import { useNavigation } from '@react-navigation/native';
import CalendarPlus from '@lucide/icons/icons/calendar-plus';
import ClipboardList from '@lucide/icons/icons/clipboard-list';
import Copy from '@lucide/icons/icons/copy';
import Pencil from '@lucide/icons/icons/pencil';
import Play from '@lucide/icons/icons/play';
import Sparkles from '@lucide/icons/icons/sparkles';
import Trash from '@lucide/icons/icons/trash';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { ActionSheet } from '../../components/common/ActionSheet';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Row } from '../../components/common/Stack';
import { AddToPlanSheet } from '../../components/routines/AddToPlanSheet';
import { RepeatedWorkoutsBanner } from '../../components/routines/RepeatedWorkoutsBanner';
import { duplicateRoutine, requestRoutineDeletion } from '../../components/routines/routine-actions';
import { formatWeekdays } from '../../components/routines/routine-text';
import { RoutineCard } from '../../components/routines/RoutineCard';
import { SyncBadge } from '../../components/sync/SyncBadge';
import { ImportHistoryButton } from '../../components/transfer/ImportHistoryButton';
import { usePlannerContext } from '../../hooks/use-planner-context';
import { useStartWorkout } from '../../hooks/use-start-workout';
import { formatRelativeDate } from '../../locales/date-formats';
import { useEntities } from '../../store/entities';
import { useSessionSummaries } from '../../store/sessions';
import { spacing } from '../../theme/tokens';

const HEADER_BUTTON_PROPS = {
  variant: 'secondary',
  size: 'medium',
  style: { flexGrow: 1, paddingHorizontal: spacing.sm },
} as const;

function RowGap() {
  return <View style={styles.rowGap} />;
}

export function RoutinesSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const context = usePlannerContext();
  const injuries = useEntities('injury');
  const sessions = useSessionSummaries();
  const startWorkout = useStartWorkout();
  const [menuRoutine, setMenuRoutine] = useState<RoutineFields | null>(null);
  const [routineToPlan, setRoutineToPlan] = useState<RoutineFields | null>(null);
  const entries = useMemo(() => listRoutineEntries(context, sessions), [context, sessions]);
  const openEditor = (routineId?: string) => navigation.navigate('RoutineEditor', { routineId });
  const openSuggestion = () => navigation.navigate('SuggestRoutine');

  function renderRoutine({ item: { routine, weekdays, lastSession } }: { item: RoutineListEntry }) {
    const captions = [
      ...(weekdays.length > 0 ? [t('routines.scheduled', { days: formatWeekdays(weekdays) })] : []),
      lastSession
        ? t('routines.lastPerformed', { date: formatRelativeDate(lastSession.date, context.today) })
        : t('routines.neverPerformed'),
    ];
    return (
      <RoutineCard
        routine={routine}
        captions={captions}
        warning={findRoutineInjuryWarning(routine.items, injuries, context.lookupExercise)}
        statusBadge={<SyncBadge type="routine" entityKey={routine.id} />}
        footerAction={
          <Button
            variant="tinted"
            size="medium"
            icon={Play}
            isIconFilled
            label={t('planner.day.start')}
            aria-label={t('routines.start', { name: routine.name })}
            onPress={() => startWorkout({ routine })}
          />
        }
        onPress={() => openEditor(routine.id)}
        onOpenMenu={() => setMenuRoutine(routine)}
      />
    );
  }

  return (
    <>
      {entries.length === 0 && (
        <View style={styles.offer}>
          <RepeatedWorkoutsBanner />
        </View>
      )}
      {entries.length === 0 ? (
        <EmptyState
          icon={ClipboardList}
          title={t('routines.empty.title')}
          message={t('routines.empty.message')}
          action={{
            label: t('routines.suggestion.title'),
            icon: Sparkles,
            variant: 'primary',
            onPress: openSuggestion,
          }}
        >
          <Button variant="ghost" size="medium" label={t('routines.empty.buildOwn')} onPress={() => openEditor()} />
          {sessions.length === 0 && <ImportHistoryButton />}
        </EmptyState>
      ) : (
        <FlatList
          data={entries}
          keyExtractor={({ routine }) => routine.id}
          renderItem={renderRoutine}
          ItemSeparatorComponent={RowGap}
          initialNumToRender={4}
          contentContainerStyle={styles.content}
          ListHeaderComponent={
            <Row wrap gap="sm" style={styles.header}>
              <Button
                {...HEADER_BUTTON_PROPS}
                icon={Sparkles}
                label={t('routines.suggestion.title')}
                onPress={openSuggestion}
              />
              <Button
                {...HEADER_BUTTON_PROPS}
                icon={Play}
                label={t('routines.emptyWorkout')}
                onPress={() => startWorkout()}
              />
            </Row>
          }
        />
      )}
      {routineToPlan && <AddToPlanSheet routine={routineToPlan} onClose={() => setRoutineToPlan(null)} />}
      {menuRoutine && (
        <ActionSheet
          isOpen
          title={menuRoutine.name}
          onClose={() => setMenuRoutine(null)}
          actions={[
            { label: t('routines.edit'), icon: Pencil, onPress: () => openEditor(menuRoutine.id) },
            { label: t('routines.addToPlan'), icon: CalendarPlus, onPress: () => setRoutineToPlan(menuRoutine) },
            { label: t('routines.duplicate'), icon: Copy, onPress: () => void duplicateRoutine(menuRoutine) },
            {
              label: t('common.delete'),
              icon: Trash,
              isDestructive: true,
              onPress: () => void requestRoutineDeletion(menuRoutine),
            },
          ]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  offer: { paddingHorizontal: spacing.lg },
  header: { marginBottom: spacing.md },
  rowGap: { height: spacing.md },
});
