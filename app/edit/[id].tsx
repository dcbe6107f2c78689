export { EditRecordScreen as default } from '@/components/recordForm/EditRecordScreen';
