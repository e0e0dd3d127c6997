import express, { type Router } from 'express';
import type { MailCatcher } from './mail-catcher';

/** Shows the caught mail as plain text, newest first, with an address for each attachment. */
export function mailInbox({ letters }: MailCatcher, ownUrl: string): Router {
  const router = express.Router();
  router.get('/', (_request, response) => {
    const shown = letters.map(({ to, subject, text, attachments }, letter) =>
      [
        `To: ${to}`,
        `Subject: ${subject}`,
        '',
        text,
        ...attachments.map(
          ({ filename }, file) => `Attached: ${filename} ${ownUrl}/${letter}/${file}`,
        ),
      ].join('\n'),
    );
    response
      .type('text')
      .send(
        shown.reverse().join(`\n\n${'─'.repeat(72)}\n\n`) ||
          'No mail has been sent since the server started.',
      );
  });
  router.get('/:letter/:file', ({ params }, response) => {
    const attachment = letters[Number(params.letter)]?.attachments[Number(params.file)];
    if (attachment) response.attachment(attachment.filename).send(attachment.content);
    else response.sendStatus(404);
  });
  return router;
}
