import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/common/Screen';
import { SectionTabs } from '../../components/common/SectionTabs';
import { TabHeader } from '../../components/common/TabHeader';
import type { TabScreenProps, TrainSection } from '../../navigation/param-lists';
import { LibrarySection } from '../exercises/LibrarySection';
import { PlanSection } from '../planner/PlanSection';
import { ProgressSection } from '../progress/ProgressSection';
import { RoutinesSection } from '../routines/RoutinesSection';
import { TrainHeaderAction } from './TrainHeaderAction';

const SECTIONS: TrainSection[] = ['plan', 'routines', 'library', 'progress'];

/** The frame of the Train tab. Each section brings its own scrolling and page margin. */
export function TrainScreen({ route, navigation }: TabScreenProps<'Train'>) {
  const { t } = useTranslation();
  const section = route.params?.section ?? 'plan';
  return (
    <Screen
      layout="fixed"
      header={<TabHeader title={t('common.tabs.train')} actions={<TrainHeaderAction section={section} />} />}
    >
      <SectionTabs
        label={t('common.tabs.train')}
        sections={SECTIONS}
        getLabel={(name) => t(`common.trainSections.${name}`)}
        value={section}
        onChange={(name) => navigation.setParams({ section: name })}
      />
      {section === 'plan' && <PlanSection />}
      {section === 'routines' && <RoutinesSection />}
      {section === 'library' && <LibrarySection />}
      {section === 'progress' && <ProgressSection />}
    </Screen>
  );
}
