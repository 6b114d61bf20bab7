import { RESET_CODE_LIFETIME_MIN } from '@ironweek/core/accounts/password-reset';
import type { Job } from '../../jobs/job-queue';
import { findUser } from '../accounts/users';
import { issueResetCode } from './reset-codes';

/** `userId` is absent when the requested email has no account. */
export const resetMailJob: Job<{ userId?: string }> = {
  name: 'send-password-reset-code',
  async run({ adapters, config, database }, { userId }) {
    const user = userId && (await findUser(database, userId));
    if (!user) return;
    if (!adapters.mailer) throw new Error('a process that runs jobs needs SMTP_URL to send reset codes');
    const code = await issueResetCode(database, config, user.id);
    await adapters.mailer.sendMail({
      to: user.email,
      subject: 'Your Ironweek password reset code',
      text: [
        `Enter this code in Ironweek to choose a new password: ${code}`,
        `It works once and expires in ${RESET_CODE_LIFETIME_MIN} minutes.`,
        "If you didn't ask for it, ignore this email. Your password stays the same.",
      ].join('\n\n'),
    });
  },
};
