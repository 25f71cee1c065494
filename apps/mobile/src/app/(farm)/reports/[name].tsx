export { NamedReportScreen as default } from '@/features/reports/reports-screen';
