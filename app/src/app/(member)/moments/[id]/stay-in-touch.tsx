export { StayInTouchScreen as default } from '@/features/moments/StayInTouchScreen';
