export { default } from '@/features/learn/ActivityScreen';
