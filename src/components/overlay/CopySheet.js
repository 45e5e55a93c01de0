import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Sheet } from './Sheet';
import { useCopyText } from './useCopyText';
import { EqualRow } from '../layout/EqualRow';

const TEXT_PROPS = {
  phone: { variant: 'screenTitle', align: 'center' },
  email: { variant: 'bodyStrong', align: 'center' },
  draft: { variant: 'caption' },
};

/**
 * Shows `text` for copying, on a device that has no app to open it with.
 * @param {{ textType: keyof typeof TEXT_PROPS }} props
 */
export function CopySheet({ text, textType, copyLabel, secondaryAction, ...sheetProps }) {
  const copyText = useCopyText();
  return (
    <Sheet {...sheetProps}>
      <Card>
        <AppText selectable {...TEXT_PROPS[textType]}>
          {text}
        </AppText>
      </Card>
      <EqualRow>
        {secondaryAction}
        <Button label={copyLabel} onPress={() => copyText(text)} />
      </EqualRow>
    </Sheet>
  );
}
