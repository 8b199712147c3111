import { appendFileSync, existsSync, mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK, type Ports } from '../addresses';
import { listen } from '../stack/listen';
import { inboxPage, type CaughtMail } from './inboxPage';

/** A real SMTP server that delivers nowhere. An error thrown by `receive` refuses the message. */
export async function startSmtpServer(port: number, receive: (mail: CaughtMail) => void) {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 500,
    onData(stream, { envelope }, done) {
      simpleParser(stream)
        .then(mail =>
          receive({
            to: envelope.rcptTo.map(({ address }) => address).join(', '),
            from: mail.from?.text ?? '',
            subject: mail.subject ?? '',
            text: mail.text ?? '',
            html: mail.html || '',
            at: Date.now(),
          }),
        )
        .then(() => done(), done);
    },
  });
  // A sender that hangs up midway is its own problem.
  server.on('error', () => {});
  await new Promise<void>(resolve => server.listen(port, LOOPBACK, resolve));
  return server;
}

/** Catches mail and shows it at `/`, or as JSON at `/messages?to=`. */
export async function startMailCatcher(ports: Ports, keptIn?: string) {
  const saved = keptIn && existsSync(keptIn) ? readFileSync(keptIn, 'utf8') : '';
  const mails: CaughtMail[] = saved
    .split('\n')
    .filter(Boolean)
    .map(line => JSON.parse(line));
  if (keptIn) mkdirSync(path.dirname(keptIn), { recursive: true });

  const smtp = await startSmtpServer(ports.smtp, mail => {
    mails.push(mail);
    if (keptIn) appendFileSync(keptIn, `${JSON.stringify(mail)}\n`);
  });

  const stopInbox = await listen(ports.inbox, (request, response) => {
    const { pathname, searchParams } = new URL(request.url ?? '/', 'http://inbox');
    if (pathname === '/messages') {
      response.writeHead(200, { 'Content-Type': 'application/json' });
      response.end(JSON.stringify(mails.filter(mail => mail.to === searchParams.get('to'))));
    } else {
      response.writeHead(200, { 'Content-Type': 'text/html; charset=utf-8' });
      response.end(inboxPage(mails, Number(searchParams.get('open') ?? mails.length - 1)));
    }
  });

  return () => {
    smtp.close();
    stopInbox();
  };
}
