import { createExerciseSearch } from '@ironweek/catalog/exercises/exercise-search';

import { useExerciseAlternatives } from '../../hooks/use-exercise-alternatives';
import { SheetLayer } from '../common/overlays/SheetLayer';
import { SheetPanel } from '../common/overlays/SheetPanel';
import { RecyclingList } from '../common/RecyclingList';
import { SearchField } from '../common/SearchField';
import { TextField } from '../common/TextField';
import { ExerciseBrowser } from './browser/ExerciseBrowser';
import { ExerciseCaption } from './browser/ExerciseCaption';
import { ExerciseRow } from './browser/ExerciseRow';
import { FilterBar } from './browser/FilterBar';
import { ResultList } from './browser/ResultList';
import { ResultsFooter } from './browser/ResultsFooter';
import { useExerciseResults } from './browser/use-exercise-results';
import { useLibraryFilter } from './browser/use-library-filter';
import { describeExercise } from './exercise-labels';

/** A `ModuleLoader` for what the exercise picker's first paint needs. */
export function loadPickerModules(): unknown[] {
  return [
    [SheetLayer, SheetPanel, RecyclingList, SearchField, TextField],
    [ExerciseBrowser, ExerciseCaption, ExerciseRow, FilterBar, ResultList, ResultsFooter],
    [createExerciseSearch, useExerciseAlternatives, useExerciseResults, useLibraryFilter, describeExercise],
  ];
}
