import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TemplateRow } from '../../../components/common/TemplateRow';
import {
  Badge,
  Button,
  Card,
  ErrorState,
  Fab,
  FAB_CLEARANCE,
  List,
  ScrollContent,
  SectionTitle,
  SkeletonList,
  SplitView,
} from '../../../components/ui';
import { useLayout } from '../../../hooks/useLayout';
import { useTemplates } from '../../../hooks/useTemplates';
import { getErrorMessage } from '../../../services/api/errorMessages';
import type { TemplateCategory, TemplateResponse } from '../../../services/api/schema';
import { sizes, spacing } from '../../../styles/theme';
import { MailCard } from '../components/MailCard';
import { TEMPLATE_CATEGORIES } from './categories';

type Row = TemplateCategory | TemplateResponse;

export function TemplatesView(): ReactElement {
  const { t } = useTranslation('templates');
  const { isTablet } = useLayout();
  const navigation = useNavigation();
  const { data: templates, error, refetch } = useTemplates();
  const [selectedId, setSelectedId] = useState<string>();

  if (!templates && error)
    return <ErrorState message={getErrorMessage(error)} onRetry={() => void refetch()} />;
  if (!templates) return <SplitView list={<SkeletonList style={styles.skeleton} />} detail={null} />;

  const selected = templates.find(({ id }) => id === selectedId) ?? templates[0];
  const rows = TEMPLATE_CATEGORIES.flatMap((category): Row[] => [
    category,
    ...templates.filter((template) => template.category === category),
  ]);

  function openEditor(templateId?: string): void {
    navigation.navigate('TemplateEdit', { templateId });
  }

  function renderRow(row: Row): ReactElement {
    if (typeof row === 'string')
      return <SectionTitle muted title={t(`categories.${row}`)} style={styles.heading} />;
    if (isTablet) {
      return (
        <TemplateRow
          padded
          template={row}
          selected={row === selected}
          onPress={() => setSelectedId(row.id)}
        />
      );
    }
    return (
      <Card divided style={styles.card}>
        <TemplateRow template={row} onPress={() => openEditor(row.id)} />
      </Card>
    );
  }

  const list = (
    <>
      <List
        data={rows}
        extraData={selected}
        keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
        getItemType={(row) => typeof row}
        renderItem={({ item }) => renderRow(item)}
        contentContainerStyle={styles.list}
      />
      <Fab label={t('add')} onPress={() => openEditor()} />
    </>
  );

  const detail = selected && (
    <ScrollContent maxWidth={sizes.formMaxWidth}>
      <View style={styles.detailHeader}>
        <Badge tone="primary" label={t(`categories.${selected.category}`)} />
        {selected.builtIn && <Badge label={t('builtIn')} />}
        <Button
          variant="secondary"
          icon="pen"
          label={t('edit', { ns: 'common' })}
          onPress={() => openEditor(selected.id)}
          style={styles.editButton}
        />
      </View>
      <MailCard subject={selected.title} body={selected.body} />
    </ScrollContent>
  );

  return <SplitView list={list} detail={detail} />;
}

const styles = StyleSheet.create({
  skeleton: { padding: spacing.lg },
  list: { paddingBottom: FAB_CLEARANCE },
  heading: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg, paddingBottom: spacing.sm },
  card: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  detailHeader: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  editButton: { marginLeft: 'auto' },
});
