export { RecordPaymentScreen as default } from '@/features/payments/payment/record-screen';
