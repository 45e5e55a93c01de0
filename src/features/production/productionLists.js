import {
  selectProductionFiles,
  selectProductionIncome,
  selectProductionWeeks,
} from './productionSelectors';
import { WeekRow } from './WeekRow';
import { FileRow } from '../../common/files/FileRow';
import { ReceivedCheckRow } from '../../common/payments/ReceivedCheckRow';

/** The lists of `ProductionScreen` (a preview) and `ProductionListScreen`. Each item has an `id`. */
export const PRODUCTION_LISTS = {
  weeks: {
    icon: 'calendar-outline',
    selectItems: selectProductionWeeks,
    renderItem: (week) => <WeekRow week={week} />,
  },
  income: {
    icon: 'cash-outline',
    selectItems: selectProductionIncome,
    renderItem: (payment) => <ReceivedCheckRow payment={payment} hasTitle={false} />,
  },
  files: {
    icon: 'document-attach-outline',
    selectItems: selectProductionFiles,
    renderItem: (attachment) => <FileRow attachment={attachment} showsOwner />,
  },
};
