export { MatrixScreen as default } from '@/components/matrix/matrix-screen';
