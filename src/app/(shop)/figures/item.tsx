export { ItemSalesScreen as default } from '@/components/figures/item-sales-screen';
