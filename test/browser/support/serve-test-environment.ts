import { once } from 'node:events';

import { startTestEnvironment } from './test-environment';

const termination = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
const environment = await startTestEnvironment({ hasDemoData: process.argv.includes('--demo-data') });
console.log(`preview=${environment.previewUrl} api=${environment.apiUrl} database=${environment.databaseUrl}`);

await termination;
await environment.close();
