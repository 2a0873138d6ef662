export { default } from '@/features/groups/InvitationScreen';
