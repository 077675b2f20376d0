export { OrderScreen as default } from '@/components/orders/order-screen';
