export { LanguageScreen as default } from '@/components/more/language-screen';
