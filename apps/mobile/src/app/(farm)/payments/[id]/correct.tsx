export { CorrectCheckScreen as default } from '@/features/payments/check/correct-check-screen';
