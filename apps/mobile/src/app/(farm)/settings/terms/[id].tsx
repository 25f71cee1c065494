export { EditTermsScreen as default } from '@/features/terms/terms-form';
