export { JoinScreen as default } from '@/features/account/join-screen';
