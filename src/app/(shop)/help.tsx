export { HelpScreen as default } from '@/components/more/reading-screens';
