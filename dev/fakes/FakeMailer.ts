import type {Mail, Mailer} from '@functions/adapters/Mailer';

export class FakeMailer implements Mailer {
  readonly sentMails: Mail[] = [];

  async sendMail(mail: Mail): Promise<void> {
    this.sentMails.push(mail);
  }
}
