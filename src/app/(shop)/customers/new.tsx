export { CustomerEditor as default } from '@/components/customers/customer-editor';
