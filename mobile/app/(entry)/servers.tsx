export { ServersScreen as default } from '@/components/Servers/ServersScreen';
