export { CallDetailScreen as default } from '@/components/CallDetail/CallDetailScreen';
