export { MemberLayout as default } from '@/navigation/MemberLayout';
