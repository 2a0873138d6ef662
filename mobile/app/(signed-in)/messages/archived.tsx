export { default } from '@/features/messages/ArchivedScreen';
