export { ReleaseSearchScreen as default } from '@/components/lookup/ReleaseSearchScreen';
