export { EntryLayout as default } from '@/components/Root/EntryLayout';
