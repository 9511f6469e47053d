export { SeriesScreen as default } from '@/components/calculus/series-screen';
