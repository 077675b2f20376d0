export { EditItemScreen as default } from '@/components/items/item-editor';
