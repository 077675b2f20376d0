export { OverdueScreen as default } from '@/components/day/due-screens';
