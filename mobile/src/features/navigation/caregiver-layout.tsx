import { useCalendarSync } from '@/features/appointments/use-calendar-sync';
import { useLiveUpdates } from '@/features/notices/use-live-updates';
import { useNoticeToasts } from '@/features/notices/use-notice-toasts';
import { useOpenTappedAlerts } from '@/features/notices/use-open-alert';
import { useStayRegistered } from '@/features/notices/use-push-registration';
import { useForgetLocalCopies } from '@/features/privacy/use-forget-local-copies';
import { useForgetLostRelatives } from '@/features/relatives/use-forget-lost-relatives';

import { PlainStack } from './plain-stack';

/** Mounted for as long as a caregiver is signed in, so it holds whatever must always run. */
export function CaregiverLayout() {
  useLiveUpdates();
  useNoticeToasts();
  useStayRegistered();
  useOpenTappedAlerts();
  useCalendarSync();
  useForgetLostRelatives();
  useForgetLocalCopies();
  return <PlainStack />;
}
