export { MorePage as default } from '@/features/shell/MorePage';
