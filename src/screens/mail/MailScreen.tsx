import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedScreen } from '../../components/common/SegmentedScreen';
import type { TabScreenProps } from '../../navigation/types';
import { findStudent } from '../../store/rosterStore';
import { ComposeView } from './compose/ComposeView';
import { EMPTY_DRAFT } from './compose/draft';
import { replaceDraft } from './compose/replaceDraft';
import { useDraftForm } from './compose/useDraftForm';
import { OutboxView } from './outbox/OutboxView';
import { TemplatesView } from './templates/TemplatesView';

const SEGMENTS = ['compose', 'outbox', 'templates'] as const;

export function MailScreen({ route, navigation }: TabScreenProps<'Mail'>): ReactElement {
  const { t } = useTranslation('mail');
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

  return (
    <SegmentedScreen
      title={t('tabs.Mail', { ns: 'common' })}
      segments={SEGMENTS.map((value) => ({ value, label: t(`segments.${value}`) }))}
      segment={segment}
      onSegmentChange={(value) => navigation.setParams({ segment: value })}
    >
      {segment === 'compose' && isLoaded && (
        <ComposeView draftForm={draftForm} onSent={() => navigation.setParams({ segment: 'outbox' })} />
      )}
      {segment === 'outbox' && <OutboxView onCompose={() => navigation.setParams({ segment: 'compose' })} />}
      {segment === 'templates' && <TemplatesView />}
    </SegmentedScreen>
  );
}
