export { AppStack as default } from '../../features/navigation/AppStack';
