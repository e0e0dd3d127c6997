export { AppRoot as default } from '@/features/shell/AppRoot';
export { AppCrash as ErrorBoundary } from '@/features/shell/DeadEnds';
