export { ServerPickerScreen as default } from '@/features/servers/ServerPickerScreen';
