export { default } from '@/features/console/applicants/ProspectsScreen';
