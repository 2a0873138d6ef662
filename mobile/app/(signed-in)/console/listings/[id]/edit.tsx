export { default } from '@/features/console/listings/EditListingScreen';
