export { EnterCodeScreen as default } from '@/features/linking/enter-code-screen';
