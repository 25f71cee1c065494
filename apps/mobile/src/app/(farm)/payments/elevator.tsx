export { ElevatorScreen as default } from '@/features/payments/elevator/elevator-screen';
