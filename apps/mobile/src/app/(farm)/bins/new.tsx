export { NewBinScreen as default } from '@/features/bins/bin-form';
