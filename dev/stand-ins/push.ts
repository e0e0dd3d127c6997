import type { PushSender } from '@pontiva/server/ports/push-sender';

export interface RecordingPushSender extends PushSender {
  registered: { token: string; memberId: string }[];
  sent: {
    memberId: string;
    title: string;
    body: string;
    orderId: string | null;
    tokens: string[];
  }[];
}

export function recordingPushSender(): RecordingPushSender {
  const sender: RecordingPushSender = {
    registered: [],
    sent: [],
    register: (token, memberId) =>
      Promise.resolve(void sender.registered.push({ token, memberId })),
    send: (memberId, title, body, orderId, tokens) =>
      Promise.resolve(void sender.sent.push({ memberId, title, body, orderId, tokens })),
  };
  return sender;
}
