import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Screen, SegmentedControl } from '../../components/ui';
import { useLayout } from '../../hooks/useLayout';
import type { TabScreenProps } from '../../navigation/types';
import { findStudent } from '../../store/rosterStore';
import { spacing } from '../../styles/theme';
import { ComposeView } from './compose/ComposeView';
import { EMPTY_DRAFT } from './compose/draft';
import { replaceDraft } from './compose/replaceDraft';
import { useDraftForm } from './compose/useDraftForm';
import { OutboxView } from './outbox/OutboxView';
import { TemplatesView } from './templates/TemplatesView';

const SEGMENTS = ['compose', 'outbox', 'templates'] as const;

export function MailScreen({ route, navigation }: TabScreenProps<'Mail'>): ReactElement {
  const { t } = useTranslation('mail');
  const { isTablet } = useLayout();
  const draftForm = useDraftForm();
  const { form, isLoaded } = draftForm;
  const { segment = 'compose', compose: composeRequest } = route.params ?? {};

  useEffect(() => {
    if (!composeRequest || !isLoaded) return;
    navigation.setParams({ compose: undefined, segment: 'compose' });
    const guardians = composeRequest.studentIds.flatMap((id) => findStudent(id)?.guardians ?? []);
    void replaceDraft(form, {
      ...EMPTY_DRAFT,
      kind: composeRequest.kind,
      audience: { type: 'guardians', grade: '', guardianIds: guardians.map(({ id }) => id) },
    });
  }, [composeRequest, form, isLoaded, navigation]);

  const segmentedControl = (
    <SegmentedControl
      options={SEGMENTS.map((value) => ({ value, label: t(`segments.${value}`) }))}
      value={segment}
      onChange={(value) => navigation.setParams({ segment: value })}
      style={isTablet ? styles.headerSegments : styles.pageSegments}
    />
  );

  return (
    <Screen title={t('tabs.Mail', { ns: 'common' })} actions={isTablet && segmentedControl}>
      {!isTablet && segmentedControl}
      {segment === 'compose' && isLoaded && (
        <ComposeView draftForm={draftForm} onSent={() => navigation.setParams({ segment: 'outbox' })} />
      )}
      {segment === 'outbox' && <OutboxView onCompose={() => navigation.setParams({ segment: 'compose' })} />}
      {segment === 'templates' && <TemplatesView />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  headerSegments: { width: 420 },
  pageSegments: { marginHorizontal: spacing.lg, marginTop: spacing.lg },
});
