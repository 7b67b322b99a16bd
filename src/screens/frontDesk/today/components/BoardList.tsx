import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Card, List, SectionTitle, Text } from '../../../../components/ui';
import { usePullToRefresh } from '../../../../hooks/usePullToRefresh';
import { sizes, spacing } from '../../../../styles/theme';
import type { Board, BoardEntry, SectionName } from '../todayBoard';
import { EntryCard } from './EntryCard';

type Row = BoardEntry | SectionName;

interface BoardListProps {
  board: Board;
  sections: SectionName[];
  header?: ReactElement;
  footer?: ReactElement;
  onOpen: (entry: BoardEntry) => void;
  onRefresh: () => Promise<unknown>;
}

function isAlwaysShown(section: SectionName): section is 'present' | 'expected' {
  return section === 'present' || section === 'expected';
}

export function BoardList({
  board,
  sections,
  header,
  footer,
  onOpen,
  onRefresh,
}: BoardListProps): ReactElement {
  const { t } = useTranslation('frontDesk');
  const navigation = useNavigation();
  const refreshProps = usePullToRefresh(onRefresh);
  const rows = sections
    .filter((section) => board[section].length > 0 || isAlwaysShown(section))
    .flatMap((section): Row[] => [section, ...board[section]]);

  function renderHeading(section: SectionName): ReactElement {
    const count = board[section].length;
    const rollCallButton = (
      <Button
        variant="link"
        icon="clipboard-check"
        label={t('rollCall.title')}
        onPress={() => navigation.navigate('RollCall')}
      />
    );
    return (
      <>
        <SectionTitle
          title={t('sectionTitle', { title: t(`sections.${section}`), count })}
          action={section === 'present' && count > 0 && rollCallButton}
          style={styles.heading}
        />
        {count === 0 && isAlwaysShown(section) && (
          <Card>
            <Text muted centered>
              {t(`empty.${section}`)}
            </Text>
          </Card>
        )}
      </>
    );
  }

  return (
    <List
      {...refreshProps}
      data={rows}
      extraData={board}
      keyExtractor={(row) => (typeof row === 'string' ? row : `${row.section}/${row.student.id}`)}
      getItemType={(row) => typeof row}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          renderHeading(item)
        ) : (
          <EntryCard entry={item} onPress={() => onOpen(item)} />
        )
      }
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  heading: { minHeight: sizes.touchTarget, marginTop: spacing.sm },
});
