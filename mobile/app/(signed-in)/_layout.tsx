export { default } from '@/features/shell/SignedInGate';
