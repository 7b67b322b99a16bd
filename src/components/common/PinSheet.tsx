import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIdleTimeout } from '../../hooks/useIdleTimeout';
import { unlock } from '../../store/lockStore';
import { MINUTE_MS } from '../../utils/dates';
import { Button, Sheet } from '../ui';
import { PasswordUnlockForm } from './PasswordUnlockForm';
import { PinEntry } from './PinEntry';

interface PinSheetProps {
  visible: boolean;
  onClose: () => void;
}

/** Unlocks the app with the kiosk PIN, or with the account password if the PIN is forgotten. */
export function PinSheet({ visible, onClose }: PinSheetProps): ReactElement | null {
  return visible ? <OpenPinSheet onClose={onClose} /> : null;
}

function OpenPinSheet({ onClose }: Pick<PinSheetProps, 'onClose'>): ReactElement {
  const { t } = useTranslation('kiosk');
  const [usesPassword, setUsesPassword] = useState(false);
  // A sheet that a child opened and left must not hide the names from the next student.
  const restartIdleTimeout = useIdleTimeout(onClose, MINUTE_MS);

  return (
    <Sheet
      title={t(usesPassword ? 'pin.passwordTitle' : 'pin.title')}
      hideTitle={!usesPassword}
      maxWidth={420}
      onClose={onClose}
    >
      {usesPassword ? (
        <PasswordUnlockForm onVerified={unlock} onInput={restartIdleTimeout} />
      ) : (
        <PinEntry onVerified={unlock} onInput={restartIdleTimeout} />
      )}
      <Button
        variant="link"
        label={t(usesPassword ? 'pin.backToPin' : 'pin.forgot')}
        onPress={() => {
          restartIdleTimeout();
          setUsesPassword(!usesPassword);
        }}
      />
    </Sheet>
  );
}
