export { PaymentsScreen as default } from '@/features/payments/list/payments-screen';
