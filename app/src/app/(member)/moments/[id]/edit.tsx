export { EditMomentScreen as default } from '@/features/moments/form/screens';
