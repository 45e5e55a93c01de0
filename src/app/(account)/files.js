export { FilesScreen as default } from '../../features/files/FilesScreen';
