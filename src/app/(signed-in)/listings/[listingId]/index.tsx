export { ListingDetailScreen as default } from '@/features/listings/detail/listing-detail-screen';
