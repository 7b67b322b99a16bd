import type { ReactElement } from 'react';
import { type Control, Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { showSubmitToast } from '../../../components/common/showSubmitToast';
import { Banner, Button, Card, FormTextField, IconButton, SwitchRow, Text } from '../../../components/ui';
import { useDates } from '../../../hooks/useDates';
import { useSubmit } from '../../../hooks/useSubmit';
import { buildTestMailRequest } from '../../../services/api/messages';
import type { GuardianResponse } from '../../../services/api/schema';
import { colors, spacing } from '../../../styles/theme';
import type { StudentFormValues } from '../studentForm';
import { SuggestionChips } from './SuggestionChips';

const RELATIONS = ['mother', 'father', 'self', 'grandparent'] as const;

interface GuardianCardProps {
  control: Control<StudentFormValues>;
  index: number;
  /** The guardian as the roster has it; undefined until it is saved. */
  storedGuardian: GuardianResponse | undefined;
  onRemove: () => void;
}

export function GuardianCard({ control, index, storedGuardian, onRemove }: GuardianCardProps): ReactElement {
  const { t } = useTranslation('studentEdit');
  const email = useWatch({ control, name: `guardians.${index}.email` });
  const isAddressStored = storedGuardian !== undefined && storedGuardian.email === email;
  const position = index + 1;

  return (
    <View role="group" aria-label={t('guardians.heading', { position })}>
      <Card style={styles.card}>
        <View style={styles.heading}>
          <Text variant="label" muted>
            {t('guardians.heading', { position })}
          </Text>
          <IconButton
            icon="trash-alt"
            variant="plain"
            color={colors.dangerText}
            label={t('guardians.remove', { position })}
            onPress={onRemove}
          />
        </View>
        <FormTextField
          control={control}
          name={`guardians.${index}.name`}
          label={t('guardians.name')}
          autoCapitalize="words"
        />
        <FormTextField
          control={control}
          name={`guardians.${index}.email`}
          kind="email"
          label={t('guardians.email')}
          hint={isAddressStored ? undefined : t('guardians.saveBeforeTest')}
        />
        {isAddressStored && <AddressStatus guardian={storedGuardian} />}
        <FormTextField
          control={control}
          name={`guardians.${index}.relation`}
          label={t('guardians.relation')}
        />
        <SuggestionChips
          control={control}
          name={`guardians.${index}.relation`}
          suggestions={RELATIONS.map((relation) => t(`relations.${relation}`))}
        />
        <Controller
          control={control}
          name={`guardians.${index}.notify`}
          render={({ field }) => (
            <SwitchRow
              label={t('guardians.notify')}
              hint={t('guardians.notifyHint')}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Card>
    </View>
  );
}

function AddressStatus({ guardian }: { guardian: GuardianResponse }): ReactElement {
  const { t } = useTranslation('studentEdit');
  const { formatDate } = useDates();
  const { submit, isSubmitting } = useSubmit();

  async function sendTestMail(): Promise<void> {
    const result = await submit(buildTestMailRequest(guardian));
    showSubmitToast(result, t('guardians.testQueued', { email: guardian.email }));
  }

  return (
    <View style={styles.addressStatus}>
      {guardian.bouncedAt && (
        <Banner
          tone="danger"
          message={t('guardians.bounced', { date: formatDate(guardian.bouncedAt, 'monthDay') })}
        />
      )}
      <Button
        variant="secondary"
        size="small"
        icon="paper-plane"
        iconColor={colors.primary}
        label={t('guardians.sendTest')}
        loading={isSubmitting}
        onPress={() => void sendTestMail()}
        style={styles.testButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, paddingVertical: spacing.xs },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginRight: -spacing.md,
    marginBottom: -spacing.md,
  },
  addressStatus: { gap: spacing.sm, marginTop: -spacing.sm },
  testButton: { alignSelf: 'flex-start' },
});
