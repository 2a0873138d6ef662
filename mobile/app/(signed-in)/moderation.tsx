export { default } from '@/features/moderation/ModerationScreen';
