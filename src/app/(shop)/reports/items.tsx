export { TopItemsScreen as default } from '@/components/reports/ranking-screens';
