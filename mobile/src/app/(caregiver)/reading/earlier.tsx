export { EarlierReadingsScreen as default } from '@/features/readings/earlier-readings-screen';
