export { DevicesScreen as default } from '@/features/account-settings/DevicesScreen';
