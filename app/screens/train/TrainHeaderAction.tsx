import { useNavigation } from '@react-navigation/native';
import CalendarCog from '@lucide/icons/icons/calendar-cog';
import CalendarPlus from '@lucide/icons/icons/calendar-plus';
import Plus from '@lucide/icons/icons/plus';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/common/IconButton';
import { useCustomExerciseEditor } from '../../components/exercises/custom/use-custom-exercise-editor';
import { useOpenExercise } from '../../hooks/use-open-exercise';
import type { TrainSection } from '../../navigation/param-lists';

const LINKS = {
  plan: { icon: CalendarCog, labelKey: 'planner.settings.title', route: 'PlannerSettings' },
  routines: { icon: Plus, labelKey: 'routines.create', route: 'RoutineEditor' },
  progress: { icon: CalendarPlus, labelKey: 'workout.editor.addTitle', route: 'SessionEditor' },
} as const;

function CreateExerciseButton() {
  const { t } = useTranslation();
  const editor = useCustomExerciseEditor(useOpenExercise());
  return (
    <>
      <IconButton variant="raised" icon={Plus} label={t('exercises.create')} onPress={() => editor.createExercise()} />
      {editor.sheet}
    </>
  );
}

export function TrainHeaderAction({ section }: { section: TrainSection }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (section === 'library') return <CreateExerciseButton />;
  const { icon, labelKey, route } = LINKS[section];
  return <IconButton variant="raised" icon={icon} label={t(labelKey)} onPress={() => navigation.navigate(route)} />;
}
