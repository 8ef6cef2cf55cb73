export { FailureScreen as ErrorBoundary } from '@/features/navigation/failure-screen';
export { RootLayout as default } from '@/features/navigation/root-layout';
