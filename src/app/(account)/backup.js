export { BackupScreen as default } from '../../features/profile/backup/BackupScreen';
