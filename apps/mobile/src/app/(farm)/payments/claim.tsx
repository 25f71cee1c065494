export { ClaimScreen as default } from '@/features/payments/unpaid/claim-screen';
