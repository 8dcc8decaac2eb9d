export { ConversationSearchScreen as default } from '@/features/search/ConversationSearchScreen';
