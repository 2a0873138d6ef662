export { default } from '@/features/console/home/ConsoleScreen';
