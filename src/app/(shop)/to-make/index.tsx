export { ToMakeScreen as default } from '@/components/day/to-make-screen';
