export { CorrectReadingScreen as default } from '@/features/readings/form/correct-reading-screen';
