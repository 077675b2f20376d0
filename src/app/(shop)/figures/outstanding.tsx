export { OutstandingScreen as default } from '@/components/figures/outstanding-screen';
