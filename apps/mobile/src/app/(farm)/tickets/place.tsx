export { PlaceScreen as default } from '@/features/tickets/place-screen';
