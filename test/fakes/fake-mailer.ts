import type { Mailer, MailMessage } from '@ironweek/server/mail/mailer';

/** Keeps messages in memory instead of sending them. */
export class FakeMailer implements Mailer {
  private readonly messages: MailMessage[] = [];

  constructor(private readonly onMessage?: (message: MailMessage) => void) {}

  async sendMail(message: MailMessage): Promise<void> {
    this.messages.unshift(message);
    this.onMessage?.(message);
  }

  /** Newest first. */
  listMessages(recipient: string): MailMessage[] {
    return this.messages.filter(({ to }) => to === recipient);
  }
}
