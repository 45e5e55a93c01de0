import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollScreen } from '../../components/layout/ScrollScreen';

export function ImportStep({ fileName, footer, children }) {
  const { t } = useTranslation();
  const header = <ScreenHeader isModal title={t('importer.title')} subtitle={fileName} />;
  return (
    <ScrollScreen header={header} footer={footer}>
      {children}
    </ScrollScreen>
  );
}
