export { default } from '@/features/console/listings/ManageListingScreen';
