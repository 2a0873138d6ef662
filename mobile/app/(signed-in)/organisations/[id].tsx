export { default } from '@/features/universities/OrganisationScreen';
