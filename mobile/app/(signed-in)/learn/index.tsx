export { default } from '@/features/learn/LearnScreen';
