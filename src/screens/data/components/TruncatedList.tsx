import { Fragment, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Divider, List, Section, Sheet, Text } from '../../../components/ui';
import { useLayout } from '../../../hooks/useLayout';

const INLINE_ITEM_COUNT = 5;

interface TruncatedListProps<Item> {
  title: string;
  hint?: string;
  items: Item[];
  getKey: (item: Item) => string | number;
  renderItem: (item: Item) => ReactElement;
  footer?: ReactNode;
}

/** A section with the first items, and a sheet with all of them. Renders nothing without items. */
export function TruncatedList<Item>({
  title,
  hint,
  items,
  getKey,
  renderItem,
  footer,
}: TruncatedListProps<Item>): ReactElement | null {
  const { t } = useTranslation('csvImport');
  const { gutter } = useLayout();
  const [isExpanded, setIsExpanded] = useState(false);
  if (items.length === 0) return null;

  return (
    <Section title={title}>
      {hint !== undefined && <Text muted>{hint}</Text>}
      <Card divided>
        {items.slice(0, INLINE_ITEM_COUNT).map((item) => (
          <Fragment key={getKey(item)}>{renderItem(item)}</Fragment>
        ))}
        {items.length > INLINE_ITEM_COUNT && (
          <Button
            variant="link"
            label={t('showAll', { count: items.length })}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </Card>
      {footer}
      <Sheet visible={isExpanded} title={title} scroll={false} onClose={() => setIsExpanded(false)}>
        <List
          data={items}
          keyExtractor={(item) => String(getKey(item))}
          renderItem={({ item }) => renderItem(item)}
          ItemSeparatorComponent={Divider}
          contentContainerStyle={{ paddingHorizontal: gutter }}
        />
      </Sheet>
    </Section>
  );
}
