export { SosContactScreen as default } from '../../screens/sos-contact/sos-contact-screen';
