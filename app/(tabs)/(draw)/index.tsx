export { DrawScreen as default } from '@/components/draw/DrawScreen';
