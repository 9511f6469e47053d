export { GraphScreen as default } from '@/components/graph/graph-screen';
