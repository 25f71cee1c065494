export { SettlementScreen as default } from '@/features/payments/settlement/settlement-screen';
