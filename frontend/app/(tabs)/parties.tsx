export { PartiesScreen as default } from '@/src/parties/parties-screen';
