export { DayLabelsScreen as default } from '@/components/labels/label-screens';
