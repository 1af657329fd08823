export { IgnoreRegionsScreen as default } from '@/features/rooms/ignore-regions/ignore-regions-screen';
