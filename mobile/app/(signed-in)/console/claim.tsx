export { default } from '@/features/console/home/ClaimScreen';
