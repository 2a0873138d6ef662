export { default } from '@/features/groups/InvitesScreen';
