export { SaleScreen as default } from '@/features/payments/sale/sale-screen';
