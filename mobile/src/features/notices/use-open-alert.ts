import { noticeSchema, type Notice } from '@companion/core/notices';
import { useRouter } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import type { ReceivedPush } from '@/device/push';
import { useServices } from '@/device/services';
import { useChooseRelative } from '@/features/relatives/current-relative';

/** Goes to the relative, and the day, that a notice is about. */
export function useOpenAlert(): (about: Notice['data']) => void {
  const router = useRouter();
  const chooseRelative = useChooseRelative();

  return ({ type, relativeId, localDate }) => {
    chooseRelative(relativeId);
    if (router.canDismiss()) router.dismissAll();
    if (type === 'refill_due') router.navigate('/medications');
    else router.navigate(localDate ? `/today?date=${localDate}` : '/today');
  };
}

export function useOpenTappedAlerts(): void {
  const { push } = useServices();
  const openAlert = useOpenAlert();
  const open = useEffectEvent(({ data }: ReceivedPush) => {
    const about = noticeSchema.shape.data.safeParse(data).data;
    if (about) openAlert(about);
  });

  useEffect(() => push.onTapped((tapped) => open(tapped)), [push]);
}
