export { LocationScreen as default } from '@/features/presence/LocationScreen';
