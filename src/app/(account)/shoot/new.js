export { NewShootScreen as default } from '../../../features/shoots/editor/NewShootScreen';
