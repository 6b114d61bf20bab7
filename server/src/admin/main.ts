import { runEntryPoint } from '../common/entry-point';
import { parseConfig } from '../config/config';
import { connectDatabase } from '../database/database';
import { runAdminCommand } from './admin-commands';

runEntryPoint(async () => {
  const config = parseConfig(process.env);
  const database = connectDatabase(config.DATABASE_URL);
  try {
    console.log(await runAdminCommand({ config, database }, process.argv.slice(2)));
  } finally {
    await database.$client.end();
  }
});
