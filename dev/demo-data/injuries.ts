import { addDays } from '@ironweek/core/dates/local-date';
import type { Injury } from '@ironweek/core/injuries/schemas';
import { randomUUID } from 'node:crypto';
import type { DemoDataLoader } from './demo-context';

export const loadInjuriesDemoData: DemoDataLoader = async ({ trainee, today }) => {
  const injuries: Omit<Injury, 'id' | 'updatedAt'>[] = [
    {
      bodyArea: 'knee',
      status: 'active',
      description: 'Ache below the left kneecap at the bottom of a squat.',
      startDate: addDays(today, -3),
      treatments: [
        { date: addDays(today, -3), note: 'Iced it and took the stairs slowly.' },
        { date: addDays(today, -1), note: 'Saw the physio. No deep squats for two weeks.' },
      ],
    },
    {
      bodyArea: 'ankle',
      status: 'recovering',
      description: 'Rolled the right ankle on a trail run.',
      startDate: addDays(today, -34),
      treatments: [{ date: addDays(today, -27), note: 'Started daily balance drills.' }],
    },
    {
      bodyArea: 'shoulder',
      status: 'resolved',
      description: 'Pinch when pressing overhead.',
      startDate: addDays(today, -150),
      treatments: [{ date: addDays(today, -143), note: 'Band rotations before every upper-body workout.' }],
    },
  ];
  for (const injury of injuries) {
    await trainee.put(`/injuries/${randomUUID()}`, { ...injury, updatedAt: trainee.createdAt });
  }
};
