export { ReviewScreen as default } from '@/features/tickets/review/review-screen';
