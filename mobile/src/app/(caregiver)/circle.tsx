export { CircleScreen as default } from '@/features/circle/circle-screen';
