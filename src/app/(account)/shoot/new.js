export { NewShootScreen as default } from '../../../features/editor/NewShootScreen';
