export { EditListingScreen as default } from '@/features/listings/edit/edit-listing-screen';
