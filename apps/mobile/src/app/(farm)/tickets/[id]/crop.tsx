export { CropScreen as default } from '@/features/scan/crop-screen';
