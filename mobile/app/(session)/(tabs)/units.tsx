export { UnitsScreen as default } from '@/components/Units/UnitsScreen';
