export { EverythingScreen as default } from '@/features/export/everything-screen';
