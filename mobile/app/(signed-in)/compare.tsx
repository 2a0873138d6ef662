export { default } from '@/features/universities/CompareScreen';
