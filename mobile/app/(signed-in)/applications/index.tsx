export { default } from '@/features/tracker/TrackerScreen';
