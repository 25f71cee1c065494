export { DraftsScreen as default } from '@/features/tickets/review/drafts-screen';
