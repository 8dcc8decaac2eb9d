export { ChooseUsernameScreen as default } from '@/features/auth/ChooseUsernameScreen';
