import type { ProfileUpdate } from '@ironweek/core/accounts/user';
import { equipmentSchema } from '@ironweek/core/exercises/taxonomy';

export const DEMO_PASSWORD = 'lift-heavy-demo';

export interface DemoAccount extends ProfileUpdate {
  email: string;
  displayName: string;
}

function defineAccount(mailbox: string, displayName: string, profile: ProfileUpdate = {}): DemoAccount {
  return { email: `${mailbox}@ironweek.test`, displayName, equipment: equipmentSchema.options, ...profile };
}

/** The logins that `npm run dev` prints. */
export const demoAccounts = {
  trainee: defineAccount('trainee', 'Alex Rivera', { goal: 'strength', level: 'intermediate', trainingDaysPerWeek: 4 }),
  coach: defineAccount('coach', 'Dana Whitfield', { goal: 'strength', level: 'advanced' }),
  moderator: defineAccount('moderator', 'Morgan Hale'),
};

/** The other members of the demo community. */
export const demoLifterAccounts = [
  defineAccount('priya', 'Priya Nair', { goal: 'strength', level: 'advanced', trainingDaysPerWeek: 5 }),
  defineAccount('marcus', 'Marcus Bell', { goal: 'hypertrophy', level: 'intermediate', units: 'lb' }),
  defineAccount('sofia', 'Sofía Herrera', { goal: 'fat_loss' }),
  defineAccount('jonas', 'Jonas Lindqvist', { goal: 'strength', level: 'intermediate' }),
  defineAccount('amara', 'Amara Okafor', { goal: 'hypertrophy', level: 'advanced', trainingDaysPerWeek: 5 }),
  defineAccount('kenji', 'Kenji Watanabe', { level: 'intermediate', equipment: ['pull_up_bar'] }),
  defineAccount('hannah', 'Hannah Brooks', { units: 'lb', equipment: [], trainingDaysPerWeek: 2 }),
  defineAccount('tomasz', 'Tomasz Zieliński', { goal: 'strength', level: 'advanced', trainingDaysPerWeek: 4 }),
];
