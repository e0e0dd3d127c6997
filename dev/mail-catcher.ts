import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface CaughtLetter {
  to: string;
  subject: string;
  text: string;
  attachments: { filename?: string; content: Buffer }[];
}

export interface MailCatcher {
  url: string;
  letters: CaughtLetter[];
  to: (address: string) => CaughtLetter[];
  stop: () => Promise<void>;
}

/** A real SMTP server on loopback that keeps what it is sent. */
export async function catchMail(port = 0): Promise<MailCatcher> {
  const letters: CaughtLetter[] = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: (stream, { envelope }, done) => {
      simpleParser(stream).then(({ subject = '', text = '', attachments }) => {
        letters.push(
          ...envelope.rcptTo.map(({ address }) => ({ to: address, subject, text, attachments })),
        );
        done();
      }, done);
    },
  });
  // A sender that hangs up halfway is no reason to stop.
  smtp.on('error', () => undefined);
  const listener = smtp.listen(port, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    letters,
    to: (address) => letters.filter((letter) => letter.to === address),
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
