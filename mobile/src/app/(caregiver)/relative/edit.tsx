export { EditRelativeScreen as default } from '@/features/relatives/edit-relative-screen';
