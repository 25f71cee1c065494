export { BinsScreen as default } from '@/features/bins/bins-screen';
