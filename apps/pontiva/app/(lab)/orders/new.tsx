export { NewOrderPage as default } from '@/features/order-form/NewOrderPage';
