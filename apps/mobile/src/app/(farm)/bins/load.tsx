export { LoadScreen as default } from '@/features/loads/load-screen';
