export { EditContractScreen as default } from '@/features/contracts/contract-form';
