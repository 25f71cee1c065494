export { TermsScreen as default } from '@/features/terms/terms-screen';
