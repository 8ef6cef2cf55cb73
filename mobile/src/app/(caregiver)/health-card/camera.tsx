export { CameraScreen as default } from '@/features/health-card/camera-screen';
