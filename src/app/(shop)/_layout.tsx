export { ShopStack as default } from '@/components/shell/shop-stack';

// A screen opened by a link still has the tabs to go back to.
export const unstable_settings = { anchor: '(tabs)' };
