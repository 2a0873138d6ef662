export { default } from '@/features/messages/NewConversationScreen';
