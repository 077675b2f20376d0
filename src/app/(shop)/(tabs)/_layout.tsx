export { ShopTabs as default } from '@/components/shell/shop-tabs';
