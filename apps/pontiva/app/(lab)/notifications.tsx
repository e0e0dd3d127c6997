export { NoticesPage as default } from '@/features/notifications/NoticesPage';
