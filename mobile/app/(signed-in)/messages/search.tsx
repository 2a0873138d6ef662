export { default } from '@/features/messages/SearchMessagesScreen';
