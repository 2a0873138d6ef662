export { default } from '@/features/community/composer/ComposerScreen';
