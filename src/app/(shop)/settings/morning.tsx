export { MorningScreen as default } from '@/components/morning/morning-screen';
