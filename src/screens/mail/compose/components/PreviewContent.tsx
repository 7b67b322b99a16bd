import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../../components/ui';
import type { MessagePreview } from '../../../../services/api/schema';
import { MailCard } from '../../components/MailCard';
import { hasUnfilledBlank } from '../../mailText';
import type { Draft } from '../draft';

const MAX_LISTED_NAME_COUNT = 20;

interface PreviewContentProps {
  draft: Draft;
  /** Undefined when the server could not be reached. */
  preview: MessagePreview | undefined;
}

export function PreviewContent({ draft, preview }: PreviewContentProps): ReactElement {
  const { t } = useTranslation('mail');
  const sample = preview?.sample;

  function joinNames(names: string[]): string {
    const listedNames = names.slice(0, MAX_LISTED_NAME_COUNT).join(t('listSeparator'));
    return names.length > MAX_LISTED_NAME_COUNT ? `${listedNames}…` : listedNames;
  }

  return (
    <>
      {!preview && <Banner icon="cloud-upload-alt" message={t('previewOffline')} />}
      {preview && preview.unknownPlaceholders.length > 0 && (
        <Banner
          tone="danger"
          message={t('unknownPlaceholders', { names: joinNames(preview.unknownPlaceholders) })}
        />
      )}
      {hasUnfilledBlank(draft) && <Banner tone="danger" message={t('unfilledBlank')} />}
      <MailCard
        subject={(sample ?? draft).subject}
        body={(sample ?? draft).body}
        from={sample?.senderName}
        to={sample?.guardianName ? `${sample.guardianName} <${sample.email}>` : sample?.email}
      />
      {preview && preview.studentsWithoutAddressCount > 0 && (
        <Banner
          message={t('withoutAddress', {
            count: preview.studentsWithoutAddressCount,
            names: joinNames(preview.studentsWithoutAddress.map((student) => student.name)),
          })}
        />
      )}
    </>
  );
}
