export { EditBinScreen as default } from '@/features/bins/bin-form';
