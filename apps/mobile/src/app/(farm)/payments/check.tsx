export { EnterCheckScreen as default } from '@/features/payments/check/enter-check-screen';
