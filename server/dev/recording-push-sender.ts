import type { Push, PushSender } from '../src/notices/push-sender.ts';

export interface RecordingPushSender extends PushSender {
  sent: Push[];
}

export function createRecordingPushSender(onPush?: (push: Push) => void): RecordingPushSender {
  const sent: Push[] = [];
  return {
    sent,
    async send(pushes) {
      sent.push(...pushes);
      if (onPush) pushes.forEach((push) => onPush(push));
    },
  };
}
