export { RoomEditScreen as default } from '@/features/rooms/edit/room-edit-screen';
