export { StatementScreen as default } from '@/components/collecting/statement-screen';
