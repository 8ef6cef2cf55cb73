export { ContinueMedicationScreen as default } from '@/features/medications/form/new-medication-screens';
