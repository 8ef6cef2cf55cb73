export { NewReadingScreen as default } from '@/features/readings/form/new-reading-screen';
