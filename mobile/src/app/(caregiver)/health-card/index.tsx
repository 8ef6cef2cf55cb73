export { HealthCardScreen as default } from '@/features/health-card/health-card-screen';
