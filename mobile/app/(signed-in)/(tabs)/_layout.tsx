export { default } from '@/features/shell/MainTabs';
