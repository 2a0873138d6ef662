export { default } from '@/features/search/SavedSearchesScreen';
