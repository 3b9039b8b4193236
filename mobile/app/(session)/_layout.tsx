export { SessionLayout as default } from '@/components/Session/SessionLayout';
