export { default } from '@/features/console/listings/NewListingScreen';
