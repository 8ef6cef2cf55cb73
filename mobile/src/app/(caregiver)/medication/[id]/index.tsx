export { EditMedicationScreen as default } from '@/features/medications/form/edit-medication-screen';
