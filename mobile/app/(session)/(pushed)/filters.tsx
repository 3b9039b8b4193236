export { FiltersScreen as default } from '@/components/Filters/FiltersScreen';
