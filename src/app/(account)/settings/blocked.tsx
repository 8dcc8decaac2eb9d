export { BlockedUsersScreen as default } from '@/features/privacy/BlockedUsersScreen';
