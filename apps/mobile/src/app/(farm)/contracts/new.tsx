export { NewContractScreen as default } from '@/features/contracts/contract-form';
