export { TabsLayout as default } from '@/components/Session/TabsLayout';
