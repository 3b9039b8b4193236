export { SearchScreen as default } from '@/components/Search/SearchScreen';
