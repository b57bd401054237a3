import {createTransport, type Transporter} from 'nodemailer';

import type {Mail, Mailer} from './Mailer';

/** Applies to each SMTP step. nodemailer's defaults are minutes long, and a member is waiting. */
const DEFAULT_TIMEOUT_MS = 8_000;

interface SmtpMailerOptions {
  smtpUrl: string;
  from: string;
  timeoutMs?: number;
}

export class SmtpMailer implements Mailer {
  private readonly transporter: Transporter;

  constructor({smtpUrl, from, timeoutMs = DEFAULT_TIMEOUT_MS}: SmtpMailerOptions) {
    this.transporter = createTransport(
      {
        url: smtpUrl,
        dnsTimeout: timeoutMs,
        connectionTimeout: timeoutMs,
        greetingTimeout: timeoutMs,
        socketTimeout: timeoutMs,
      },
      {from},
    );
  }

  async sendMail(mail: Mail): Promise<void> {
    await this.transporter.sendMail(mail);
  }
}
