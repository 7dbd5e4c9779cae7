export { CallPermissionScreen as default } from '../../screens/first-run/call-permission-screen';
