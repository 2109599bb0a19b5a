export { CrossingsScreen as default } from '@/features/crossings/CrossingsScreen';
