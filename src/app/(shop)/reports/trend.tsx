export { TrendScreen as default } from '@/components/reports/trend-screen';
