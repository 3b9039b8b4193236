export { RecentCallsScreen as default } from '@/components/Calls/RecentCallsScreen';
