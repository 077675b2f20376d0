export { ReplacedEditsScreen as default } from '@/components/replaced-edits/replaced-edits-screen';
