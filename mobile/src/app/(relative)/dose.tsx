export { DoseScreen as default } from '@/features/simple-mode/screen/dose-screen';
