import { addComment, listComments } from '@pontiva/contract/operations/comments';
import { attachFile, detachFile, fetchStoredFile } from '@pontiva/contract/operations/files';
import * as notices from '@pontiva/contract/operations/notifications';
import { uniqueWord } from './fresh-people';
import { idOf } from './fresh-records';
import { callIn, sample, type ReplyTo, type SampleLab } from './sample';
import { meshFile } from './sample-files';

const someOrder = ({ dice, orders }: SampleLab): { id: string } => idOf(dice.pick(orders));

export function freshFile(lab: SampleLab, file = meshFile): Promise<ReplyTo<typeof attachFile>> {
  return callIn(lab, attachFile, { params: someOrder(lab), files: [file] });
}

export const talkSamples = [
  sample(listComments, (lab) => ({ params: someOrder(lab), query: { newestFirst: 'true' } })),
  sample(addComment, (lab) => {
    const text = `Please check the distal contact, ${uniqueWord()}.`;
    return {
      params: someOrder(lab),
      body: { text, draftId: uniqueWord() },
      holds: (comment) => comment.text === text,
    };
  }),
  sample(attachFile, (lab) => ({
    params: someOrder(lab),
    files: [meshFile],
    holds: ({ sizeBytes }) => sizeBytes > 0,
  })),
  sample(fetchStoredFile, async (lab) => {
    const { id, sizeBytes } = await freshFile(lab);
    return { params: { id }, holds: (bytes) => bytes.length === sizeBytes };
  }),
  sample(detachFile, async (lab) => ({ params: idOf(await freshFile(lab)) })),
  sample(notices.listOwnNotifications),
  sample(notices.countUnread),
  sample(notices.markSeen, () => ({ body: {} })),
  sample(notices.readHearing),
  sample(notices.editHearing, ({ dice }) => ({
    body: { kinds: [{ type: 'delivered' as const, push: dice.chance(0.5) }] },
  })),
  sample(notices.enrolDevice, () => ({ body: { token: `web:${uniqueWord()}` } }), 'pushSender'),
];
