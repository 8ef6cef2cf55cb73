export { TabsLayout as default } from '@/features/navigation/tabs-layout';

export const unstable_settings = { anchor: 'today' };
