export { default } from '@/features/thread/ThreadScreen';
