export { default } from '@/features/console/applicants/ApplicantsScreen';
