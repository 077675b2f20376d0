export { RevenueScreen as default } from '@/components/figures/revenue-screen';
