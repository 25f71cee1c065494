export { FieldsScreen as default } from '@/features/lists/fields-screen';
