import { ListSection } from './ListSection';
import { useDeviceField } from './useDeviceField';
import { ListRow } from '../../src/components/ListRow';

/** Lists what the app handed to other apps. */
export function ActivitySections() {
  const [openedLinks] = useDeviceField('openedLinks');
  const [openedFiles] = useDeviceField('openedFiles');
  const [sharedTexts] = useDeviceField('sharedTexts');
  return (
    <>
      <ListSection title="Opened links">
        {openedLinks.map(({ type, ...fields }, index) => (
          <ListRow
            key={index}
            title={type}
            subtitle={Object.values(fields).filter(Boolean).join('\n')}
          />
        ))}
      </ListSection>
      <ListSection title="Opened files">
        {openedFiles.map(({ name, mimeType }, index) => (
          <ListRow key={index} title={mimeType} subtitle={name} />
        ))}
      </ListSection>
      <ListSection title="Shared text">
        {sharedTexts.map((text, index) => (
          <ListRow key={index} title="message" subtitle={text} />
        ))}
      </ListSection>
    </>
  );
}
