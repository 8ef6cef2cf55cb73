export { TwoFactorScreen as default } from '@/features/account/two-factor/two-factor-screen';
