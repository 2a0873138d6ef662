export { default } from '@/features/account/SetupScreen';
