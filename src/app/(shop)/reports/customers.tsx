export { TopCustomersScreen as default } from '@/components/reports/ranking-screens';
