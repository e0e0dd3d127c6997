export { OrderPage as default } from '@/features/order-detail/OrderPage';
