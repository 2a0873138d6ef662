export { default } from '@/features/search/HiddenScreen';
