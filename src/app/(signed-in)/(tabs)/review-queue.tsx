export { ReviewQueueScreen as default } from '@/features/review/queue/review-queue-screen';
