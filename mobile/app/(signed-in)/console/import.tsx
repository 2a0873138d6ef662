export { default } from '@/features/console/import/ImportScreen';
