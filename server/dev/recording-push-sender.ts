import type { Push, PushSender } from '../src/notices/push-sender.ts';

export interface RecordingPushSender extends PushSender {
  /** The pushes that someone would see. */
  sent: Push[];
  /** The silent ones. */
  wakeUps: Push[];
}

export function createRecordingPushSender(onPush?: (push: Push) => void): RecordingPushSender {
  const sent: Push[] = [];
  const wakeUps: Push[] = [];
  return {
    sent,
    wakeUps,
    async send(pushes) {
      for (const push of pushes) {
        (push.style === 'silent' ? wakeUps : sent).push(push);
        onPush?.(push);
      }
      return { failed: [], tickets: [], deadTokens: [] };
    },
    findDeadTokens: async () => [],
  };
}
