export { PlainStack as default } from '../../screens/frame/routes';
