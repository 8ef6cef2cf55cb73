export { AddRelativeScreen as default } from '@/features/relatives/add-relative-screen';
