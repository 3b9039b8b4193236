export { ServerFormScreen as default } from '@/components/Servers/ServerFormScreen';
