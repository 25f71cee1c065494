export { NewTicketScreen as default } from '@/features/tickets/review/review-screen';
