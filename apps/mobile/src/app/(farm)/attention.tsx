export { AttentionScreen as default } from '@/features/sync/attention-screen';
