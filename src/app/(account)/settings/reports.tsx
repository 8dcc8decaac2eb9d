export { ReportQueueScreen as default } from '@/features/reports/ReportQueueScreen';
