export { HomeButtonScreen as default } from '../../screens/home-button/home-button-screen';
