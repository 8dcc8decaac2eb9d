export { MainTabs as default } from '@/features/home/MainTabs';
