export { NewAppointmentScreen as default } from '@/features/appointments/form-screens';
