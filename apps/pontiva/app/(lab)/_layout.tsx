export { SignedIn as default } from '@/features/shell/SignedIn';
