export { default } from '@/features/saved/SavedScreen';
