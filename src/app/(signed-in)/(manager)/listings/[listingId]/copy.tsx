export { CopyListingScreen as default } from '@/features/listings/copy/copy-listing-screen';
