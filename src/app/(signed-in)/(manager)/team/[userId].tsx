export { EditAccessScreen as default } from '@/features/team/edit-access-screen';
