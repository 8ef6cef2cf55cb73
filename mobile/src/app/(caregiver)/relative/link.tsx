export { LinkScreen as default } from '@/features/linking/link-screen';
