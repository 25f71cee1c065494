export { ContractScreen as default } from '@/features/contracts/contract-screen';
