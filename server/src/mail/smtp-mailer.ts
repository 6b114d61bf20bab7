import { createTransport } from 'nodemailer';
import type { Mailer } from './mailer';

function getDefaultSender(smtpUrl: string): string {
  const { username, hostname } = new URL(smtpUrl);
  const account = decodeURIComponent(username);
  return `Ironweek <${account.includes('@') ? account : `no-reply@${hostname}`}>`;
}

export function createSmtpMailer(smtpUrl: string, from = getDefaultSender(smtpUrl)): Mailer {
  const transport = createTransport(smtpUrl, { from });
  return {
    async sendMail(message) {
      await transport.sendMail(message);
    },
  };
}
