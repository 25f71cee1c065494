export { OwnersScreen as default } from '@/features/lists/owners-screen';
