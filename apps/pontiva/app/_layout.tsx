export { AppRoot as default } from '@/features/shell/AppRoot';
export { CrashPage as ErrorBoundary } from '@/features/shell/DeadEnds';
