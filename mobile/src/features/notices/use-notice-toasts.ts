import { usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';

import { useToast } from '@/ui/toast';

import { isAlert, useAcknowledge, useNotices } from './queries';

/** Shows the weightiest new notice on whatever screen is open, and acknowledges all but alerts. */
export function useNoticeToasts(): void {
  const notices = useNotices().data;
  const acknowledge = useAcknowledge();
  const toast = useToast();
  // Today, where the app also begins, has a banner for each alert.
  const areAlertsInView = ['/', '/today'].includes(usePathname());
  const shown = useRef(new Set<number>());

  useEffect(() => {
    if (!notices) return;
    const fresh = notices.filter(({ id, isNews }) => isNews && !shown.current.has(id));
    for (const { id } of fresh) shown.current.add(id);

    const alert = fresh.filter(isAlert).at(-1);
    const latest = fresh.at(-1);
    if (alert && !areAlertsInView) toast(alert.title, 'danger');
    if (latest && !alert) toast(latest.title);

    const passing = notices.filter((notice) => !isAlert(notice));
    if (passing.length > 0) acknowledge(passing);
  }, [acknowledge, areAlertsInView, notices, toast]);
}
