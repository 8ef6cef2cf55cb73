export { JoinScreen as default } from '@/features/circle/join-screen';
