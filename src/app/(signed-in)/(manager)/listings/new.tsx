export { NewListingScreen as default } from '@/features/listings/edit/new-listing-screen';
