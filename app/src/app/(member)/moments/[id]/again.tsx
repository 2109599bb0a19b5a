export { HostAgainScreen as default } from '@/features/moments/form/screens';
