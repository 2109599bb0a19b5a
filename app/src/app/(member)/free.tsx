export { FreeScreen as default } from '@/features/free/FreeScreen';
