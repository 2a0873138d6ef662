export { default } from '@/features/applications/ApplicationScreen';
