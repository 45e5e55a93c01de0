import { createDemoId } from './createDemoId';
import { SHOOT_IDS } from './schedule';

export const WARDROBE_ITEMS = [
  { shootId: SHOOT_IDS.today, name: 'Navy peacoat', source: 'production', fitting: true },
  { shootId: SHOOT_IDS.today, name: 'Brown boots', source: 'mine', fitting: false },
  { shootId: SHOOT_IDS.nextBooking, name: 'Charcoal blazer', source: 'mine', fitting: false },
  { shootId: SHOOT_IDS.paidBackground, name: 'Black tuxedo', source: 'mine', fitting: false },
].map((item) => ({ id: createDemoId('wardrobeItem', item.name), ...item }));
