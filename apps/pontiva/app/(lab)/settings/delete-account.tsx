export { DeletionPage as default } from '@/features/account/DeletionPage';
