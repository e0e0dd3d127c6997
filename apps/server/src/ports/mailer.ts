import { createTransport } from 'nodemailer';

export interface Letter {
  to: string;
  subject: string;
  text: string;
  attachments?: { filename: string; content: Buffer }[];
}

export interface Mailer {
  send: (letter: Letter) => Promise<void>;
}

/** A mail server that hangs would otherwise hold a job worker for up to ten minutes. */
const patience = { connectionTimeout: 10_000, greetingTimeout: 15_000, socketTimeout: 45_000 };

export function smtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({ url, ...patience }, { from });
  return {
    send: async (letter) => {
      await transport.sendMail(letter);
    },
  };
}
