export { BidsScreen as default } from '@/features/terms/bids-screen';
