export { ListingsScreen as default } from '@/features/listings/list/listings-screen';
