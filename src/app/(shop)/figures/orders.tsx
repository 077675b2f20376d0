export { PeriodOrdersScreen as default } from '@/components/figures/period-orders-screen';
