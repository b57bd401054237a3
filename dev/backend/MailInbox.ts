import {once} from 'node:events';
import {createServer, type IncomingMessage, type ServerResponse} from 'node:http';
import type {Readable} from 'node:stream';
import {buffer} from 'node:stream/consumers';

import {LIMITS} from '@sillage/domain/limits';
import PostalMime from 'postal-mime';
import {SMTPServer} from 'smtp-server';

import {BACKEND_PORTS, HOST, INBOX_URL} from './endpoints';

const CODE_PATTERN = new RegExp(`\\b\\d{${LIMITS.signInCodeLength}}\\b`);

export type CodeListener = (email: string, code: string) => void;

/** An SMTP server that keeps each address's latest sign-in code, served at `/code?email=`. */
export class MailInbox {
  private readonly codesByEmail = new Map<string, string>();
  private readonly onCode: CodeListener | undefined;
  private readonly httpServer = createServer((request, response) =>
    this.serveCode(request, response),
  );
  private readonly smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: (stream, {envelope}, callback) => {
      const recipients = envelope.rcptTo.map(({address}) => address);
      this.receiveMail(stream, recipients).then(() => callback(), callback);
    },
  });

  constructor(onCode?: CodeListener) {
    this.onCode = onCode;
  }

  async start(): Promise<void> {
    this.smtpServer.on('error', (error) => console.error(`SMTP inbox: ${error.message}`));
    await Promise.all([
      once(this.smtpServer.listen(BACKEND_PORTS.smtp, HOST), 'listening'),
      once(this.httpServer.listen(BACKEND_PORTS.inbox, HOST), 'listening'),
    ]);
  }

  stop(): void {
    this.smtpServer.close();
    this.httpServer.close();
  }

  private async receiveMail(stream: Readable, recipients: string[]): Promise<void> {
    const {text} = await PostalMime.parse(await buffer(stream));
    const code = text?.match(CODE_PATTERN)?.[0];
    if (!code) {
      return;
    }
    for (const email of recipients) {
      this.codesByEmail.set(email.toLowerCase(), code);
      this.onCode?.(email, code);
    }
  }

  private serveCode(request: IncomingMessage, response: ServerResponse): void {
    const email = new URL(request.url ?? '/', INBOX_URL).searchParams.get('email') ?? '';
    const code = this.codesByEmail.get(email.toLowerCase());
    response.writeHead(code ? 200 : 404, {'content-type': 'text/plain; charset=utf-8'});
    response.end(code ?? `No sign-in code was sent to email "${email}"`);
  }
}
