export { DepositsScreen as default } from '@/features/export/deposits-screen';
