export { default } from '@/features/console/applicants/ApplicantScreen';
