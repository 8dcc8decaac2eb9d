export { CallScreen as default } from '@/features/calls/screen/CallScreen';
