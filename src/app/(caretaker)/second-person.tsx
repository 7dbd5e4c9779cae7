export { SecondPersonScreen as default } from '../../screens/sos-contact/second-person-screen';
