export { Routes as default } from '../screens/frame/routes';
