export { CorrectPaymentScreen as default } from '@/features/payments/payment/correct-screen';
