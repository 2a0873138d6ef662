export { default } from '@/features/messages/ShareScreen';
