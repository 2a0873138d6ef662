export { default } from '@/features/saved/SideBySideScreen';
