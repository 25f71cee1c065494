export { type TicketListing, useTicketListing } from './list/ticket-listing';
export { TicketRow } from './list/ticket-row';
export { openTicket, ticketTitle } from './open-ticket';
export { TicketStatus } from './ticket-status';
