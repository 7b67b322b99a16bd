import type { ReactElement, ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { WeatherLocationFields } from '../../../components/common/WeatherLocationFields';
import {
  Card,
  Field,
  FormTextField,
  Section,
  SegmentedControl,
  Select,
  TextField,
} from '../../../components/ui';
import { usePrefectures } from '../../../hooks/usePrefectures';
import { getLanguage } from '../../../i18n';
import { useAuthStore } from '../../../store/authStore';
import { spacing } from '../../../styles/theme';
import type { SchoolProfileValues } from '../schoolForm';
import { getTimeZoneOptions } from '../timeZones';

/** The fields that School Setup and the school profile share. `children` follow the school's name. */
export function SchoolProfileFields({ children }: { children?: ReactNode }): ReactElement {
  const { t } = useTranslation('settings');
  const accountEmail = useAuthStore((state) => state.account?.email);
  const { control } = useFormContext<SchoolProfileValues>();
  const prefecture = useController({ control, name: 'prefecture' }).field;
  const forecastArea = useController({ control, name: 'forecastArea' }).field;
  const language = useController({ control, name: 'language' }).field;
  const timeZone = useController({ control, name: 'timeZone' });
  const {
    field: { ref: addressRef, value: address, onChange: setAddress },
    fieldState: addressState,
  } = useController({ control, name: 'address' });
  const prefectures = usePrefectures().data?.items ?? [];

  /** Also fills an empty prefecture, without which an address gives no forecast. */
  function changeAddress(text: string): void {
    setAddress(text);
    const match = prefectures.find(({ name }) => text.includes(name.ja));
    if (match && !prefecture.value) prefecture.onChange(match.name.ja);
  }

  return (
    <>
      <Card style={styles.fields}>
        <FormTextField
          control={control}
          name="name"
          label={t('profile.name')}
          placeholder={t('profile.namePlaceholder')}
        />
        {children}
      </Card>
      <Section title={t('profile.location')}>
        <Card style={styles.fields}>
          <WeatherLocationFields
            value={{ prefecture: prefecture.value, forecastArea: forecastArea.value }}
            onChange={(location) => {
              prefecture.onChange(location.prefecture);
              forecastArea.onChange(location.forecastArea);
            }}
          />
          <TextField
            ref={addressRef}
            label={t('profile.address')}
            value={address}
            error={addressState.error?.message}
            onChangeText={changeAddress}
            autoComplete="street-address"
          />
          <Select
            label={t('profile.timeZone')}
            hint={t('profile.timeZoneHint')}
            error={timeZone.fieldState.error?.message}
            options={getTimeZoneOptions(timeZone.field.value, getLanguage())}
            value={timeZone.field.value}
            onChange={timeZone.field.onChange}
          />
        </Card>
      </Section>
      <Section title={t('sections.mail')}>
        <Card style={styles.fields}>
          <FormTextField
            control={control}
            name="senderName"
            label={t('profile.senderName')}
            hint={t('profile.senderNameHint')}
          />
          <FormTextField
            control={control}
            name="replyTo"
            kind="email"
            label={t('profile.replyTo')}
            hint={t('profile.replyToHint')}
            placeholder={accountEmail}
          />
          <Field label={t('profile.language')} hint={t('profile.languageHint')}>
            <SegmentedControl
              accessibilityLabel={t('profile.language')}
              options={(['ja', 'en'] as const).map((value) => ({ value, label: t(`languages.${value}`) }))}
              value={language.value}
              onChange={language.onChange}
            />
          </Field>
        </Card>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg },
});
