export { default } from '@/features/messages/NewGroupScreen';
