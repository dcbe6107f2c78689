export { ScannerScreen as default } from '@/components/lookup/ScannerScreen';
