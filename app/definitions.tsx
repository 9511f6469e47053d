export { DefinitionsScreen as default } from '@/components/definitions/definitions-screen';
