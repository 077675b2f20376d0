export { NewOrderScreen as default } from '@/components/order-editor/new-order-screen';
