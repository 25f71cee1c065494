export { OriginalsScreen as default } from '@/features/tickets/originals-screen';
