export { ItemEditor as default } from '@/components/items/item-editor';
