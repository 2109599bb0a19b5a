export { AlertsScreen as default } from '@/features/moments/AlertsScreen';
