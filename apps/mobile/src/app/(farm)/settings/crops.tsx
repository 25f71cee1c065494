export { CropsScreen as default } from '@/features/lists/crops-screen';
