export { RoomCheckScreen as default } from '@/features/review/rooms/room-check-screen';
