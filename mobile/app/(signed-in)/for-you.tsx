export { default } from '@/features/for-you/ForYouScreen';
