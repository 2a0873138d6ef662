export { default } from '@/features/conversation-info/AddPeopleScreen';
