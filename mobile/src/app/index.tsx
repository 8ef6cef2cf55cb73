export { FirstScreen as default } from '@/features/navigation/first-screen';
