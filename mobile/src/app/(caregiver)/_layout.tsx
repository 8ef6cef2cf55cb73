export { CaregiverLayout as default } from '@/features/navigation/caregiver-layout';

export const unstable_settings = { anchor: '(tabs)' };
