import {createTransport, type Transporter} from 'nodemailer';

import type {Mail, Mailer} from './Mailer';

/** Applies to each SMTP step. nodemailer's defaults are minutes long, and a member is waiting. */
const DEFAULT_TIMEOUT_MS = 8_000;
/** An instance's concurrency, so that no mail waits behind one that is timing out. */
const MAX_CONNECTION_COUNT = 80;

interface SmtpMailerOptions {
  smtpUrl: string;
  from: string;
  timeoutMs?: number;
}

/** Reuses a connection until it has been idle for `timeoutMs`, which saves the SMTP handshake. */
export class SmtpMailer implements Mailer {
  private readonly transporter: Transporter;

  constructor({smtpUrl, from, timeoutMs = DEFAULT_TIMEOUT_MS}: SmtpMailerOptions) {
    this.transporter = createTransport(
      {
        url: smtpUrl,
        pool: true,
        maxConnections: MAX_CONNECTION_COUNT,
        maxRequeues: 1,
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

  /** An idle connection would keep the process running. */
  close(): void {
    this.transporter.close();
  }
}
