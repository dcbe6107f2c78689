export { FillInScreen as default } from '@/components/lookup/FillInScreen';
