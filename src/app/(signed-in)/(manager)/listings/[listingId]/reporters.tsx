export { ListingReportersScreen as default } from '@/features/team/listing-reporters-screen';
