export { UnpaidScreen as default } from '@/features/payments/unpaid/unpaid-screen';
