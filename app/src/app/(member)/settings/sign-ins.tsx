export { SignInsScreen as default } from '@/features/account/SignInsScreen';
