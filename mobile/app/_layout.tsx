import '@/global.css';

export { default } from '@/features/shell/AppRoot';
export { default as ErrorBoundary } from '@/features/shell/CrashScreen';
