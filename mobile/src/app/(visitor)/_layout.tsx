export { PlainStack as default } from '@/features/navigation/plain-stack';

export const unstable_settings = { anchor: 'start' };
