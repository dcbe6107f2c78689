export { UnknownRouteScreen as default } from '@/components/application/ErrorScreens';
