import { useEffect, type ReactElement } from 'react';

import { dismissOverlays, suspendOverlays } from '../components/ui';
import { useTemplates } from '../hooks/useTemplates';
import { SchoolLoadingScreen } from '../screens/auth/SchoolLoadingScreen';
import { SchoolSetupScreen } from '../screens/auth/SchoolSetupScreen';
import { KioskScreen } from '../screens/kiosk/KioskScreen';
import { SignageScreen } from '../screens/signage/SignageScreen';
import { useDevice } from '../services/device/DeviceContext';
import { logStorageError } from '../services/storage/storedValue';
import { useAuthStore } from '../store/authStore';
import { useLockStore } from '../store/lockStore';
import { useSchoolStore } from '../store/schoolStore';
import { AuthNavigator } from './AuthNavigator';
import { StaffNavigator } from './StaffNavigator';

/** Mounts exactly one area. While the app is locked no navigator exists, so no back action can reach a staff screen. */
export function RootNavigator(): ReactElement {
  const isSignedIn = useAuthStore((state) => state.token !== null);
  const schoolStatus = useSchoolStore((state) => state.status);
  const lockMode = useLockStore((state) => state.mode);
  // Stores the built-in templates as soon as the school exists, before the first check-in mail needs them.
  useTemplates();

  // A staff toast or dialog can name a student, and a slow request can open one after its screen has closed.
  const isLocked = isSignedIn && schoolStatus === 'ready' && lockMode !== 'unlocked';
  useEffect(() => (isLocked ? suspendOverlays() : undefined), [isLocked]);
  useEffect(() => (isSignedIn ? dismissOverlays : undefined), [isSignedIn]);

  // Imported and exported files contain the account's personal data.
  const { files } = useDevice();
  useEffect(() => {
    if (!isSignedIn) files.deleteCachedFiles().catch(logStorageError);
  }, [files, isSignedIn]);

  if (!isSignedIn) return <AuthNavigator />;
  if (schoolStatus === 'missing') return <SchoolSetupScreen />;
  if (schoolStatus !== 'ready') return <SchoolLoadingScreen />;
  if (lockMode === 'signage') return <SignageScreen />;
  if (lockMode !== 'unlocked') return <KioskScreen />;
  return <StaffNavigator />;
}
