export { NotFoundScreen as default } from '@/components/Root/NotFoundScreen';
