export { ReplacePhotoScreen as default } from '@/features/uploads/replace-photo-screen';
