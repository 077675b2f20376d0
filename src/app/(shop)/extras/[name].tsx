export { ExtraScreenHost as default } from '@/components/more/extra-screen-host';
