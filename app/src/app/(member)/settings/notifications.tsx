export { TopicsScreen as default } from '@/features/notifications/TopicsScreen';
