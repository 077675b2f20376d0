export { SetAsideScreen as default } from '@/components/account/set-aside-screen';
