export { TicketsScreen as default } from '@/features/tickets/list/tickets-screen';
