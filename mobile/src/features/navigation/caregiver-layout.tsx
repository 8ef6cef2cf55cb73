import { useForgetLostRelatives } from '@/features/relatives/use-forget-lost-relatives';

import { PlainStack } from './plain-stack';

/** Mounted for as long as a caregiver is signed in, so it holds whatever must always run. */
export function CaregiverLayout() {
  useForgetLostRelatives();
  return <PlainStack />;
}
