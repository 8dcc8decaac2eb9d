export { NewMessageScreen as default } from '@/features/conversations/NewMessageScreen';
