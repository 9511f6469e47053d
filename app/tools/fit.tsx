export { FitScreen as default } from '@/components/fit/fit-screen';
