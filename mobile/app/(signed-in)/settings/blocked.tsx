export { default } from '@/features/settings/BlockedScreen';
