export { AddPeopleScreen as default } from '../../screens/add-people/add-people-screen';
