export { NotFoundScreen as default } from '../common/navigation/NotFoundScreen';
