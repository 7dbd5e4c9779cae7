export { CountryScreen as default } from '../../screens/country/country-screen';
