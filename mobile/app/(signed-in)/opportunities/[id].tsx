export { default } from '@/features/listings/ListingScreen';
