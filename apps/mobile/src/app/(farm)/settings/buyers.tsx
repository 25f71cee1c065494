export { BuyersScreen as default } from '@/features/lists/buyers-screen';
