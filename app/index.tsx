export { CalculatorScreen as default } from '@/components/calculator/calculator-screen';
