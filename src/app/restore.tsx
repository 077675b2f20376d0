export { RestoreScreen as default } from '@/components/restore/restore-screen';
