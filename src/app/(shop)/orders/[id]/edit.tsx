export { EditOrderScreen as default } from '@/components/order-editor/edit-order-screen';
