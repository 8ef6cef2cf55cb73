export { LargePhotoScreen as default } from '@/features/health-card/large-photo-screen';
