export { default } from '@/features/console/listings/ListingsScreen';
