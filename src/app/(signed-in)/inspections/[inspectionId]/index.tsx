export { InspectionReviewScreen as default } from '@/features/review/inspection-review-screen';
