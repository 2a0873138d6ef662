export { default } from '@/features/tracker/EntryScreen';
