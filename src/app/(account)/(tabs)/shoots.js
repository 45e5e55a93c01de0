export { ShootsScreen as default } from '../../../features/shoots/list/ShootsScreen';
