export { PlainStack as default } from '@/features/navigation/plain-stack';
