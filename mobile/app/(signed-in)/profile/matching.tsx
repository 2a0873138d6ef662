export { default } from '@/features/account/MatchingScreen';
