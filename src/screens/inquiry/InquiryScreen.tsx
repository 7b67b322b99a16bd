import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Banner,
  Button,
  Chip,
  Field,
  FormScreen,
  FormTextField,
  Text,
  useDiscardGuard,
} from '../../components/ui';
import { useAppConfig } from '../../config';
import { useDevice } from '../../services/device/DeviceContext';
import { useSchoolStore } from '../../store/schoolStore';
import { spacing } from '../../styles/theme';
import { NoMailAppSheet } from './components/NoMailAppSheet';
import {
  buildInquiryMail,
  createInquirySchema,
  INQUIRY_CATEGORIES,
  type InquiryMail,
  type InquiryValues,
} from './inquiryMail';

export function InquiryScreen(): ReactElement {
  const { t } = useTranslation('inquiry');
  const { supportAddress } = useAppConfig();
  const { mailComposer } = useDevice();
  const schoolName = useSchoolStore((state) => state.school?.name ?? '');
  const [unsentMail, setUnsentMail] = useState<InquiryMail | null>(null);
  const [wasOpened, setWasOpened] = useState(false);
  const { control, formState, handleSubmit, reset } = useForm<InquiryValues>({
    resolver: zodResolver(createInquirySchema()),
    defaultValues: { category: 'question', message: '' },
  });
  const { field: category } = useController({ control, name: 'category' });
  useDiscardGuard(Boolean(formState.dirtyFields.message));

  async function openComposer(values: InquiryValues): Promise<void> {
    const mail = buildInquiryMail(values, supportAddress, schoolName);
    const result = await mailComposer.compose(mail).catch(() => 'unavailable');
    if (result === 'unavailable') setUnsentMail(mail);
    if (result === 'opened') {
      // The text stays in the form, because Android does not report whether the mail was sent.
      reset(values);
      setWasOpened(true);
    }
  }

  return (
    <FormScreen
      title={t('title')}
      footer={
        <Button
          label={t('send')}
          icon="paper-plane"
          loading={formState.isSubmitting}
          onPress={handleSubmit(openComposer)}
        />
      }
    >
      {wasOpened && !formState.isDirty ? (
        <Banner tone="success" message={t('opened')} />
      ) : (
        <Text muted>{t('introduction')}</Text>
      )}
      <Field label={t('category')}>
        <View style={styles.categories}>
          {INQUIRY_CATEGORIES.map((value) => (
            <Chip
              key={value}
              label={t(`categories.${value}`)}
              selected={value === category.value}
              onPress={() => category.onChange(value)}
            />
          ))}
        </View>
      </Field>
      <FormTextField
        control={control}
        name="message"
        label={t('message')}
        placeholder={category.value === 'fault' ? t('faultHint') : undefined}
        hint={t('messageHint')}
        multiline
      />
      {unsentMail && <NoMailAppSheet mail={unsentMail} onClose={() => setUnsentMail(null)} />}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  categories: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
