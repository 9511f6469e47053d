export { IntegrateScreen as default } from '@/components/calculus/integrate-screen';
