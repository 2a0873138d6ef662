export { default } from '@/features/scholarships/ScholarshipsScreen';
