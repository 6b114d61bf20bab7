import { sql } from 'drizzle-orm';
import { z } from 'zod';
import type { ServerModule } from '../../server-module';

export const healthModule: ServerModule = {
  registerRoutes(app, { database }) {
    app.get(
      '/health',
      { schema: { summary: 'Check the database connection', response: { 200: z.object({ status: z.string() }) } } },
      async () => {
        await database.execute(sql`select 1`);
        return { status: 'ok' };
      },
    );
  },
};
