export { TicketScreen as default } from '@/features/tickets/detail/ticket-screen';
