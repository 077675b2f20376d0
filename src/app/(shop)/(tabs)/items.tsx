export { ItemsScreen as default } from '@/components/items/items-screen';
