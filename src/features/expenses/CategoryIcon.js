import { IconCircle } from '../../components/IconCircle';

const CATEGORY_STYLES = {
  commissions: { icon: 'briefcase-outline', tone: 'primary' },
  union_dues: { icon: 'ribbon-outline', tone: 'plain' },
  classes: { icon: 'school-outline', tone: 'success' },
  headshots_and_reels: { icon: 'camera-outline', tone: 'plain' },
  casting_sites: { icon: 'globe-outline', tone: 'plain' },
  wardrobe_and_makeup: { icon: 'shirt-outline', tone: 'plain' },
  travel: { icon: 'airplane-outline', tone: 'info' },
  parking_and_tolls: { icon: 'ticket-outline', tone: 'info' },
  meals: { icon: 'restaurant-outline', tone: 'plain' },
  equipment: { icon: 'videocam-outline', tone: 'plain' },
  other: { icon: 'receipt-outline', tone: 'plain' },
  mileage: { icon: 'car-outline', tone: 'info' },
};

export function CategoryIcon({ category }) {
  return <IconCircle {...CATEGORY_STYLES[category]} />;
}
