export { NewMomentScreen as default } from '@/features/moments/form/screens';
