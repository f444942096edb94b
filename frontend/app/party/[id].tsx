export { PartyScreen as default } from '@/src/parties/party-screen';
