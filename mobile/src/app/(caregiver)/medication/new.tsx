export { NewMedicationScreen as default } from '@/features/medications/form/new-medication-screens';
