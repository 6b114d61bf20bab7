import { expect, it } from 'vitest';
import { inferAttributes } from './infer-attributes';

it.each([
  ['Tempo Bench Press (Smith Machine)', '', 'chest', ['smith_machine']],
  ['DB Spider Curls', '', 'biceps', ['dumbbell']],
  ['Banded Hamstring Curl', '', 'hamstrings', ['band']],
  ['Reverse Wrist Curl (EZ Bar)', '', 'forearms', ['ez_bar']],
  ['Reverse Cable Flyes', '', 'rear_deltoids', ['cable']],
  ['Triceps Pulldown', '', 'triceps', ['cable']],
  ['Calf Raise on Leg Press', '', 'calves', []],
  ['Romanian Chair Sit Ups', '', 'abdominals', []],
  ['Rosca Aranha (Halter)', '', 'biceps', ['dumbbell']],
  ['Ball Curl', 'Legs', 'quadriceps', []],
  ['Kickback (Cable)', 'Triceps', 'triceps', ['cable']],
  ['Neck Curl (Plate)', '', undefined, ['weight_plate']],
  ['Arrow Drill', 'Cardio', undefined, []],
])('reads %j in the category %j as %s with %j', (name, category, expectedMuscle, expectedEquipment) => {
  const { primaryMuscles, equipment } = inferAttributes(name, category);
  expect([primaryMuscles[0], equipment]).toEqual([expectedMuscle, expectedEquipment]);
});

it('gives a movement the body areas that injury warnings use', () => {
  expect(inferAttributes('Zercher Squat').stressedBodyAreas).toContain('knee');
});
