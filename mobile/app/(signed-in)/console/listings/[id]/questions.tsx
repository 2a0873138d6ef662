export { default } from '@/features/console/applicants/QuestionsScreen';
