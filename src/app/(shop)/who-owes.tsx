export { WhoOwesScreen as default } from '@/components/collecting/who-owes-screen';
