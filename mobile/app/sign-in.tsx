export { default } from '@/features/auth/SignInLinkScreen';
