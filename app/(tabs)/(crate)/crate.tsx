export { CrateScreen as default } from '@/components/crate/CrateScreen';
