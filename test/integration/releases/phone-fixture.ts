import { accountManagerStore } from '@ironweek/app/services/account/current-account';
import { workoutDraftStore } from '@ironweek/app/store/workout-draft';
import { ENTITY_TYPES, type Entity } from '@ironweek/core/sync/registry';
import { TestPhone } from '../sync/test-phone';

export type PhoneFixture = Record<'storedValues' | 'secureValues', Record<string, string>>;

export function dumpPhone({ storedValues, secureValues }: TestPhone): PhoneFixture {
  return { storedValues: Object.fromEntries(storedValues), secureValues: Object.fromEntries(secureValues) };
}

export async function launchPhone(apiBaseUrl: string, fixture: PhoneFixture): Promise<TestPhone> {
  const phone = new TestPhone(apiBaseUrl);
  for (const [key, value] of Object.entries(fixture.storedValues)) phone.storedValues.set(key, value);
  for (const [key, value] of Object.entries(fixture.secureValues)) phone.secureValues.set(key, value);
  await phone.launch();
  return phone;
}

/** Connects the app's persisted stores to the storage of `phone` while `run` runs. */
export async function runWithStores<Result>({ manager }: TestPhone, run: () => Result): Promise<Result> {
  accountManagerStore.setState({ manager });
  try {
    return await run();
  } finally {
    accountManagerStore.setState({ manager: null });
  }
}

/** Reads everything that the screens read, from storage alone. */
export async function readPhoneState(phone: TestPhone) {
  const entities: Record<string, readonly Entity[]> = {};
  for (const type of ENTITY_TYPES) entities[type] = await phone.listAll(type);
  return {
    user: phone.engine.profile.getUser(),
    draft: await runWithStores(phone, () => workoutDraftStore.getState().draft),
    queueEntries: phone.queueEntries,
    sessionSummaries: phone.entities.listSessionSummaries(),
    entities,
  };
}

export type PhoneState = Awaited<ReturnType<typeof readPhoneState>>;
