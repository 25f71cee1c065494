export { MoveScreen as default } from '@/features/bins/move-screen';
