import { emailSchema } from '@ironweek/core/accounts/credentials';
import { RESET_CODE_LIFETIME_MIN } from '@ironweek/core/accounts/password-reset';
import { sql } from 'drizzle-orm';
import { OperatorError } from '../common/entry-point';
import { users } from '../modules/accounts/tables';
import { findUserByEmail, updateUser, type UserRow } from '../modules/accounts/users';
import { issueResetCode } from '../modules/passwords/reset-codes';
import type { ServerContext } from '../server-context';

const USAGE = `Usage: npm run admin -- <command>

  grant-staff <email>       Gives the account the moderation queue
  revoke-staff <email>      Makes a staff account a trainee
  issue-reset-code <email>  Prints a password reset code
  rotate-sync-epoch         Makes every phone send its data again; run it after a restore from backup`;

/** Runs the command in `commandLine`, and returns the line to print. */
export async function runAdminCommand(
  { config, database }: Pick<ServerContext, 'config' | 'database'>,
  commandLine: string[],
): Promise<string> {
  const [commandName, emailArgument] = commandLine;

  async function requireUser(): Promise<UserRow> {
    const email = emailSchema.safeParse(emailArgument).data;
    if (!email || commandLine.length > 2) throw new OperatorError(USAGE);
    const user = await findUserByEmail(database, email);
    if (!user) throw new OperatorError(`No account has the email ${email}`);
    return user;
  }

  switch (commandName) {
    case 'grant-staff': {
      const user = await requireUser();
      await updateUser(database, user.id, { role: 'staff' });
      return `${user.email} is staff`;
    }
    case 'revoke-staff': {
      const user = await requireUser();
      if (user.role === 'staff') await updateUser(database, user.id, { role: 'trainee' });
      return `${user.email} is not staff`;
    }
    case 'issue-reset-code': {
      const user = await requireUser();
      const code = await issueResetCode(database, config, user.id);
      return `Reset code for ${user.email}, valid for ${RESET_CODE_LIFETIME_MIN} minutes: ${code}`;
    }
    case 'rotate-sync-epoch': {
      if (commandLine.length > 1) throw new OperatorError(USAGE);
      const { rowCount } = await database.update(users).set({ syncEpoch: sql`gen_random_uuid()` });
      return `Replaced syncEpoch for ${rowCount} accounts`;
    }
    default:
      throw new OperatorError(USAGE);
  }
}
