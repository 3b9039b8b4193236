export { CallsScreen as default } from '@/components/Calls/CallsScreen';
