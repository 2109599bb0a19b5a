export { MomentsScreen as default } from '@/features/moments/list/MomentsScreen';
