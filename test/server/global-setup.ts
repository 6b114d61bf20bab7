import {
  createDatabaseIfMissing,
  dropDatabase,
  getDatabaseName,
  getDatabaseUrl,
  listDatabaseNames,
  replaceDatabaseName,
} from '@ironweek/dev/server/local-databases';
import { prepareDatabase } from '@ironweek/server/database/prepare-database';
import type { TestProject } from 'vitest/node';
import { deriveUniqueDatabaseUrl } from './temporary-databases';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseUrl: string;
  }
}

async function dropTemplateAndClones(templateUrl: string): Promise<void> {
  const names = (await listDatabaseNames(templateUrl)).filter((name) => name.startsWith(getDatabaseName(templateUrl)));
  for (const name of names) await dropDatabase(replaceDatabaseName(templateUrl, name));
}

/** Prepares the template database that `createTestServer` clones, and returns the teardown. */
export async function setup(project: TestProject): Promise<() => Promise<void>> {
  const templateUrl = deriveUniqueDatabaseUrl(getDatabaseUrl(), 'ironweek_test');
  await createDatabaseIfMissing(templateUrl);
  try {
    await prepareDatabase(templateUrl);
  } catch (error) {
    await dropDatabase(templateUrl);
    throw error;
  }
  project.provide('templateDatabaseUrl', templateUrl);
  return () => dropTemplateAndClones(templateUrl);
}
