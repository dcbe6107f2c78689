export { DiscogsScreen as default } from '@/components/lookup/DiscogsScreen';
