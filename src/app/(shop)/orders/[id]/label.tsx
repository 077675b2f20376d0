export { OrderLabelScreen as default } from '@/components/labels/label-screens';
