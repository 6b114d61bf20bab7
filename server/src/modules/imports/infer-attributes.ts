import { getCatalogExercise } from '@ironweek/catalog/exercises/exercise-catalog';
import { extractNameTerms } from '@ironweek/catalog/exercises/name-terms';
import type { ExerciseAttributes } from '@ironweek/core/exercises/schemas';
import { type Equipment, type Muscle, REGION_BY_MUSCLE } from '@ironweek/core/exercises/taxonomy';

/** Each pattern matches whole terms of `extractNameTerms`, which are singular: `triceps` is `tricep`. */
function createTermMatcher<Value>(rules: [pattern: string, value: Value][]): (text: string) => Value[] {
  const compiledRules = rules.map(([pattern, value]) => ({ pattern: new RegExp(`\\b(${pattern})\\b`), value }));
  return (text) => {
    const terms = extractNameTerms(text).join(' ');
    return compiledRules.filter(({ pattern }) => pattern.test(terms)).map(({ value }) => value);
  };
}

/** The first match is the implement. */
const matchEquipment = createTermMatcher<Equipment>([
  ['smith', 'smith_machine'],
  ['ez', 'ez_bar'],
  ['(trap|hex) bar|barra hexagonal', 'trap_bar'],
  ['treadmill|elliptical|stairmaster|(rowing|stair) machine|spinning|esteira', 'cardio_machine'],
  ['dumbbell|halter|haltere', 'dumbbell'],
  ['kettlebell', 'kettlebell'],
  ['band', 'band'],
  ['cable|pulley|polia|cabo', 'cable'],
  ['machine|iso lateral|maquina', 'machine'],
  ['barbell|landmine|barra(?! fixa)', 'barbell'],
  ['plate', 'weight_plate'],
  ['pulldown|pushdown|pressdown', 'cable'],
  ['pullup|chinup|barra fixa', 'pull_up_bar'],
  ['parallel bar|paralela', 'dip_bars'],
]);

/** Catalog exercises by movement, specific before general, and then by the muscle that a name mentions. */
const matchMovements = createTermMatcher([
  ['calf|panturrilha', 'machine-standing-calf-raise'],
  ['wrist|forearm', 'dumbbell-wrist-curl'],
  ['tricep|skullcrusher|jm press|french press', 'triceps-pushdown'],
  ['rear (delt|fly|lateral)|reverse (.+ )?(fly|pec)|facepull', 'machine-reverse-fly'],
  ['(leg|hamstring|nordic) (.+ )?curl|flexora', 'seated-leg-curl'],
  ['abduction|abductor|abducao', 'machine-hip-abduction'],
  ['adduction|adductor|aducao', 'machine-hip-adduction'],
  ['hip (thrust|extension)|glute', 'barbell-hip-thrust'],
  ['back extension|hyperextension|hiperextensao', 'back-extension'],
  ['leg extension|extensao de perna|extensora', 'leg-extension'],
  ['lunge|split squat|stepup', 'dumbbell-lunge'],
  ['squat|agachamento', 'barbell-back-squat'],
  ['leg press', 'leg-press'],
  ['romanian(?! chair)|rdl|(stiff|straight) leg(ged)? deadlift|good morning', 'barbell-romanian-deadlift'],
  ['deadlift|levantamento terra', 'barbell-deadlift'],
  ['shrug', 'dumbbell-shrug'],
  ['upright (.+ )?row', 'dumbbell-upright-row'],
  ['row|remada', 'seated-cable-row'],
  ['pullover|straight arm', 'straight-arm-pulldown'],
  ['pulldown|pullup|chinup|barra fixa|puxada', 'lat-pulldown'],
  ['pushdown|pressdown', 'triceps-pushdown'],
  ['(leg|knee) raise', 'lying-leg-raise'],
  ['(lateral|side) (.+ )?raise|elevacao lateral', 'dumbbell-lateral-raise'],
  ['front (.+ )?raise', 'dumbbell-front-raise'],
  ['external rotation', 'cable-external-rotation'],
  ['(shoulder|overhead|military|arnold|push) (.+ )?(press|push)|ohp|press de ombro', 'dumbbell-shoulder-press'],
  ['(clean|snatch)(?! grip)', 'power-clean'],
  ['jerk', 'push-press'],
  ['swing', 'kettlebell-swing'],
  ['(pike|handstand) pushup', 'pike-push-up'],
  ['(?<!leg .*)fly|crossover|pec deck|crucifixo', 'dumbbell-fly'],
  ['(bench|chest|floor|incline|decline) (.+ )?press|pushup|pressup|supino', 'barbell-bench-press'],
  ['twist|oblique|side (bend|plank)|woodchop|woodchopper|palloff?', 'russian-twist'],
  ['plank|prancha', 'plank'],
  ['crunch|situp|curl up|ab|abdominal', 'crunch'],
  ['chest dip', 'chest-dip'],
  ['(?<!hip )dip', 'triceps-dip'],
  ['reverse (.+ )?curl', 'reverse-curl'],
  ['(?<!(neck|jefferson|finger) )curl|bicep|rosca', 'dumbbell-curl'],
  ['treadmill|esteira', 'treadmill-run'],
  ['spinning|cycling', 'stationary-bike'],
  ['chest|pec', 'dumbbell-fly'],
  ['hamstring', 'seated-leg-curl'],
  ['quad|quadricep', 'leg-extension'],
]);

/** The categories of FitNotes. */
const matchCategoryMuscles = createTermMatcher<Muscle[]>([
  ['chest', ['chest']],
  ['lower back', ['lower_back']],
  ['back', ['lats', 'upper_back']],
  ['shoulder', ['front_deltoids', 'side_deltoids']],
  ['bicep', ['biceps']],
  ['tricep', ['triceps']],
  ['forearm', ['forearms']],
  ['arm', ['biceps', 'triceps']],
  ['ab|core', ['abdominals']],
  ['glute', ['glutes']],
  ['calf', ['calves']],
  ['leg', ['quadriceps', 'hamstrings', 'glutes']],
]);

type InferredAttributes = Pick<
  ExerciseAttributes,
  'primaryMuscles' | 'secondaryMuscles' | 'stressedBodyAreas' | 'equipment'
>;

/** Reads what the `name` and `category` of an exercise state. A movement outside the category's body region is ignored. */
export function inferAttributes(name: string, category = ''): InferredAttributes {
  const [categoryMuscles = []] = matchCategoryMuscles(category);
  const region = categoryMuscles[0] && REGION_BY_MUSCLE[categoryMuscles[0]];
  const isInRegion = (muscle: Muscle) => !region || REGION_BY_MUSCLE[muscle] === region;
  const movement = matchMovements(name)
    .flatMap((id) => getCatalogExercise(id) ?? [])
    .find(({ primaryMuscles, secondaryMuscles }) => [...primaryMuscles, ...secondaryMuscles].some(isInRegion));
  const { primaryMuscles = categoryMuscles, secondaryMuscles = [], stressedBodyAreas = [] } = movement ?? {};
  return { primaryMuscles, secondaryMuscles, stressedBodyAreas, equipment: matchEquipment(name).slice(0, 1) };
}
