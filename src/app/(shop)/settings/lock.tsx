export { LockSettingsScreen as default } from '@/components/lock/lock-settings';
