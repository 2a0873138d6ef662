export { default } from '@/features/applications/ApplicationsScreen';
