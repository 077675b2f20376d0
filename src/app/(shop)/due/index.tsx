export { DueScreen as default } from '@/components/day/due-screens';
