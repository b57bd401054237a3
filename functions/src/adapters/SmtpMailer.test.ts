import {EventEmitter, once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {buffer} from 'node:stream/consumers';

import PostalMime from 'postal-mime';
import {SMTPServer, type SMTPServerOptions} from 'smtp-server';

import {SmtpMailer} from './SmtpMailer';

const MAIL = {to: 'nora@example.org', subject: 'Ton activité', text: 'À <b>bientôt</b>'};

let server: SMTPServer;

async function createMailer(options: SMTPServerOptions, timeoutMs?: number): Promise<SmtpMailer> {
  server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    ...options,
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const {port} = listener.address() as AddressInfo;
  const from = 'Sillage <hello@example.org>';
  return new SmtpMailer({smtpUrl: `smtp://127.0.0.1:${port}`, from, timeoutMs});
}

function closeServer(): Promise<void> {
  return new Promise((resolve) => server.close(resolve));
}

afterEach(closeServer);

test('delivers the mail as plain UTF-8 text', async () => {
  const rawMails: Buffer[] = [];
  const mailer = await createMailer({
    onData: (stream, _session, callback) =>
      void buffer(stream).then((rawMail) => {
        rawMails.push(rawMail);
        callback();
      }),
  });

  await mailer.sendMail(MAIL);

  expect(await PostalMime.parse(Buffer.concat(rawMails))).toMatchObject({
    from: {name: 'Sillage', address: 'hello@example.org'},
    to: [{address: MAIL.to}],
    subject: MAIL.subject,
    text: `${MAIL.text}\n`,
  });
});

test('sends consecutive mails over one connection', async () => {
  const onConnect = jest.fn((_session, callback) => callback());
  const mailer = await createMailer({onConnect});

  await mailer.sendMail(MAIL);
  await mailer.sendMail(MAIL);

  expect(onConnect).toHaveBeenCalledTimes(1);
});

test('reconnects after its idle connection has timed out', async () => {
  const events = new EventEmitter();
  const mailer = await createMailer({onClose: () => void events.emit('close')}, 2_000);
  await Promise.all([once(events, 'close'), mailer.sendMail(MAIL)]);

  await expect(mailer.sendMail(MAIL)).resolves.toBeUndefined();
});

test('rejects when the server refuses the recipient', async () => {
  const mailer = await createMailer({
    onRcptTo: (_address, _session, callback) => callback(new Error('Unknown recipient')),
  });

  await expect(mailer.sendMail(MAIL)).rejects.toMatchObject({code: 'EENVELOPE'});
});

test('rejects when the server is down', async () => {
  const mailer = await createMailer({});
  await closeServer();

  await expect(mailer.sendMail(MAIL)).rejects.toThrow('ECONNREFUSED');
});

test.each(['onConnect', 'onMailFrom'])('times out when the server hangs in %s', async (hook) => {
  const mailer = await createMailer({[hook]: () => undefined}, 300);

  await expect(mailer.sendMail(MAIL)).rejects.toMatchObject({code: 'ETIMEDOUT'});
});
