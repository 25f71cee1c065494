export { CheckScreen as default } from '@/features/payments/check/check-screen';
