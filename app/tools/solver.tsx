export { SolverScreen as default } from '@/components/calculus/solver-screen';
