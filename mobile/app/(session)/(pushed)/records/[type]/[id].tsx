export { RecordScreen as default } from '@/components/Records/RecordScreen';
