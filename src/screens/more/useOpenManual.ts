import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import englishManual from '../../../assets/manual/manual-en.pdf';
import japaneseManual from '../../../assets/manual/manual-ja.pdf';
import { showToast } from '../../components/ui';
import { getLanguage, type Language } from '../../i18n';
import { useDevice } from '../../services/device/DeviceContext';

const MANUAL_ASSETS: Record<Language, number> = { ja: japaneseManual, en: englishManual };

/** Returns the function that opens the bundled manual in the app's language. */
export function useOpenManual(): () => Promise<void> {
  const { t } = useTranslation('more');
  const { files } = useDevice();
  // A second call would delete the copy that the first one is opening.
  const isOpening = useRef(false);

  return async () => {
    if (isOpening.current) return;
    isOpening.current = true;
    const language = getLanguage();
    try {
      await files.openBundledPdf({
        fileName: `kitayo-manual-${language}.pdf`,
        assetModule: MANUAL_ASSETS[language],
      });
    } catch {
      showToast({ message: t('manualFailed'), tone: 'danger' });
    } finally {
      isOpening.current = false;
    }
  };
}
