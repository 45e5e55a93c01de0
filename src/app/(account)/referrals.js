export { ReferralScreen as default } from '../../features/subscription/ReferralScreen';
