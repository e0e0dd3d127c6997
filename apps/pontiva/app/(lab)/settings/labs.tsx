export { OwnLabsPage as default } from '@/features/account/OwnLabsPage';
