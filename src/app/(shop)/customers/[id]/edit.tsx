export { EditCustomerScreen as default } from '@/components/customers/customer-editor';
