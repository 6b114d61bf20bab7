import { randomUUID } from 'node:crypto';
import { addDays, getDeviceDate, getDeviceInstant } from '@ironweek/core/dates/local-date';
import type { RoutineItem } from '@ironweek/core/routines/schemas';
import type { Session, SetEntry } from '@ironweek/core/sessions/schemas';
import type { ApiClient } from '@ironweek/dev/server/api-client';
import { expect, type Locator, type Page } from '@playwright/test';
import { range } from 'es-toolkit/math';
import { buildSessionOn } from '../../fixtures/training-history';
import { buildRoutineItems } from '../../fixtures/workout-drafts';
import { getButton, pressButtons } from './controls';
import { getExerciseSearch } from './exercise-library';

export async function savePastSession(
  user: ApiClient,
  daysAgo: number,
  sets: SetEntry[],
  overrides?: Partial<Session>,
): Promise<Session> {
  const date = addDays(getDeviceDate(new Date()), -daysAgo);
  const startedAt = getDeviceInstant(date, '10:00').toISOString();
  const endedAt = getDeviceInstant(date, '11:00').toISOString();
  const session = buildSessionOn(date, sets, {
    id: randomUUID(),
    startedAt,
    endedAt,
    updatedAt: endedAt,
    ...overrides,
  });
  await user.put(`/sessions/${session.id}`, session);
  return session;
}

/** Saves a routine and plans it for every weekday. Returns its id. */
export async function planDailyRoutine(user: ApiClient, itemOverrides: Partial<RoutineItem>[]): Promise<string> {
  const routineId = randomUUID();
  const updatedAt = new Date().toISOString();
  const items = buildRoutineItems(itemOverrides);
  await user.put(`/routines/${routineId}`, { name: 'Upper body', items, updatedAt });
  const days = range(7).map((weekday) => ({ weekday, routineId, isRest: false }));
  await user.put('/plan', { effectiveDate: getDeviceDate(new Date()), days, updatedAt });
  return routineId;
}

/** Drives the workout logger, live or in the editor of past sessions. */
export class WorkoutPage {
  readonly pad: Locator;

  constructor(private readonly page: Page) {
    this.pad = page.getByRole('group', { name: 'Number pad' });
  }

  getButton(name: string | RegExp): Locator {
    return getButton(this.page, name);
  }

  /** `label` is, for example, `Set 1 weight`. */
  getCell(label: string): Locator {
    return this.getButton(new RegExp(`^${label},`)).first();
  }

  getTick(setNumber: number, exerciseName = 'Bench press'): Locator {
    return this.page
      .getByRole('group', { name: exerciseName, exact: true })
      .getByRole('checkbox', { name: `Set ${setNumber} done` });
  }

  async pressButtons(...names: (string | RegExp)[]): Promise<void> {
    await pressButtons(this.page, ...names);
  }

  async startWithExercise(exerciseName: string): Promise<void> {
    await this.pressButtons('Start a workout', 'Start empty workout');
    await this.addExercise(exerciseName);
  }

  async addExercise(exerciseName: string): Promise<void> {
    await this.pressButtons('Add exercises');
    await getExerciseSearch(this.page).fill(exerciseName);
    await this.page
      .getByRole('checkbox', { name: new RegExp(`^${exerciseName}`) })
      .first()
      .click();
    await this.pressButtons('Add 1 exercise');
  }

  async typeOnPad(text: string): Promise<void> {
    for (const key of text) await pressButtons(this.pad, key === '.' ? 'Decimal point' : key);
  }

  async tickSets(...setNumbers: number[]): Promise<void> {
    for (const setNumber of setNumbers) await this.getTick(setNumber).click();
  }

  /** Waits until the stored draft contains `text`, so that a relaunch does not race with the write. */
  async waitUntilStored(text: string): Promise<void> {
    const readDraft = async () => {
      const { storage } = window.previewDevice;
      const key = (await storage.listKeys()).find((candidate) => candidate.endsWith('/workout-draft'));
      return (key && (await storage.getItem(key))) ?? '';
    };
    await expect.poll(() => this.page.evaluate(readDraft)).toContain(text);
  }
}
