import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Screen } from '../../components/common/Screen';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { TabHeader } from '../../components/common/TabHeader';
import type { TabScreenProps, TrainSection } from '../../navigation/param-lists';
import { spacing } from '../../theme/tokens';
import { LibrarySection } from '../exercises/LibrarySection';
import { PlanSection } from '../planner/PlanSection';
import { ProgressSection } from '../progress/ProgressSection';
import { RoutinesSection } from '../routines/RoutinesSection';
import { TrainHeaderActionSlot } from './TrainHeaderAction';

const SECTIONS: TrainSection[] = ['plan', 'routines', 'library', 'progress'];

/** The frame of the Train tab. Each section brings its own scrolling and page margin. */
export function TrainScreen({ route, navigation }: TabScreenProps<'Train'>) {
  const { t } = useTranslation();
  const section = route.params?.section ?? 'plan';
  return (
    <Screen layout="fixed" header={<TabHeader title={t('common.tabs.train')} actions={<TrainHeaderActionSlot />} />}>
      <SegmentedControl
        role="tab"
        label={t('common.tabs.train')}
        options={SECTIONS.map((value) => ({ value, label: t(`common.trainSections.${value}`) }))}
        value={section}
        onChange={(value) => navigation.setParams({ section: value })}
        style={styles.sections}
      />
      {section === 'plan' && <PlanSection />}
      {section === 'routines' && <RoutinesSection />}
      {section === 'library' && <LibrarySection />}
      {section === 'progress' && <ProgressSection />}
    </Screen>
  );
}

const styles = StyleSheet.create({ sections: { marginHorizontal: spacing.lg, marginBottom: spacing.md } });
