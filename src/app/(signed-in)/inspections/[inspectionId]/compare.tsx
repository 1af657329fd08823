export { CompareScreen as default } from '@/features/review/compare/compare-screen';
