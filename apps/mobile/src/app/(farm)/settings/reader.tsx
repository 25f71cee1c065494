export { ReaderScreen as default } from '@/features/scan/reader-screen';
