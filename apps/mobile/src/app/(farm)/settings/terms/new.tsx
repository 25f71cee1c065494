export { NewTermsScreen as default } from '@/features/terms/terms-form';
