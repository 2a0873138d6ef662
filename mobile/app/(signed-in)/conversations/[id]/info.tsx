export { default } from '@/features/conversation-info/ConversationInfoScreen';
