export { AddDetailsScreen as default } from '@/components/lookup/AddDetailsScreen';
