import { addDays } from '@ironweek/core/dates/local-date';
import { sortInjuries } from '@ironweek/core/injuries/injury-order';
import { findPlanWarnings } from '@ironweek/core/planner/plan-warnings';
import Bandage from '@lucide/icons/icons/bandage';
import Lock from '@lucide/icons/icons/lock';
import Plus from '@lucide/icons/icons/plus';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BackHeader } from '../../components/common/BackHeader';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Icon } from '../../components/common/Icon';
import { Screen } from '../../components/common/Screen';
import { Row } from '../../components/common/Stack';
import { Text } from '../../components/common/Text';
import { InjuryCard } from '../../components/injuries/InjuryCard';
import { InjuryMap } from '../../components/injuries/InjuryMap';
import { MedicalDisclaimerNote } from '../../components/onboarding/MedicalDisclaimer';
import { PlanWarnings } from '../../components/planner/PlanWarnings';
import { RestoreRoutinesBanner } from '../../components/planner/RestoreRoutinesBanner';
import { SyncBadge } from '../../components/sync/SyncBadge';
import { usePlannerContext } from '../../hooks/use-planner-context';
import type { ScreenProps } from '../../navigation/param-lists';
import { useEntities } from '../../store/entities';

export function InjuriesScreen({ navigation }: ScreenProps<'Injuries'>) {
  const { t } = useTranslation();
  const injuries = useEntities('injury');
  const context = usePlannerContext();
  // Next week, because all of its workouts are still to do.
  const warnings = useMemo(
    () => findPlanWarnings(context, addDays(context.today, 7), injuries).filter(({ kind }) => kind === 'injury'),
    [context, injuries],
  );
  return (
    <Screen
      header={<BackHeader title={t('injuries.title')} />}
      footer={<Button icon={Plus} label={t('injuries.add')} onPress={() => navigation.navigate('InjuryEditor')} />}
    >
      <RestoreRoutinesBanner context={context} />
      {injuries.length === 0 && (
        <EmptyState icon={Bandage} title={t('injuries.empty.title')} message={t('injuries.empty.message')} />
      )}
      <InjuryMap injuries={injuries} />
      <MedicalDisclaimerNote />
      <PlanWarnings context={context} warnings={warnings} />
      {sortInjuries(injuries).map((injury) => (
        <InjuryCard
          key={injury.id}
          injury={injury}
          statusBadge={<SyncBadge type="injury" entityKey={injury.id} />}
          onEdit={() => navigation.navigate('InjuryEditor', { injuryId: injury.id })}
        />
      ))}
      <Row gap="md">
        <Icon icon={Lock} />
        <Text variant="caption" color="textSecondary" style={styles.note}>
          {t('injuries.privacy')}
        </Text>
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({ note: { flex: 1 } });
