export { DevicesPage as default } from '@/features/account/DevicesPage';
