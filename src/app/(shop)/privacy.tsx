export { PrivacyScreen as default } from '@/components/more/reading-screens';
