export { PhoneScreen as default } from '@/features/linking/phone-screen';
