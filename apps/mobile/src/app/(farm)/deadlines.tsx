export { DeadlinesScreen as default } from '@/features/deadlines/deadlines-screen';
