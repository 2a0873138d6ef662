export { default } from '@/features/console/home/PageEditorScreen';
