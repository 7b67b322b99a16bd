import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePrefectures } from '../../hooks/usePrefectures';
import { getLanguage } from '../../i18n';
import type { WeatherLocation } from '../../services/api/weather';
import { Banner, Select } from '../ui';

interface WeatherLocationFieldsProps {
  value: WeatherLocation;
  onChange: (value: WeatherLocation) => void;
}

/** The prefecture picker and, for a prefecture with several forecast areas, the area picker. */
export function WeatherLocationFields({ value, onChange }: WeatherLocationFieldsProps): ReactElement {
  const { t } = useTranslation(['feeds', 'common']);
  const language = getLanguage();
  const query = usePrefectures();
  const prefectures = query.data?.items ?? [];
  const areas = prefectures.find(({ name }) => name.ja === value.prefecture)?.areas ?? [];

  const prefectureOptions = [
    ...(value.prefecture && query.data ? [{ value: null, label: t('location.none') }] : []),
    ...prefectures.map(({ name }) => ({ value: name.ja, label: name[language] })),
  ];

  return (
    <>
      <Select
        label={t('location.prefecture')}
        hint={t('location.prefectureHint')}
        options={prefectureOptions}
        value={value.prefecture}
        placeholder={value.prefecture ?? undefined}
        disabled={!query.data}
        onChange={(prefecture) => {
          if (prefecture !== value.prefecture) onChange({ prefecture, forecastArea: null });
        }}
      />
      {query.isError && !query.data && (
        <Banner
          message={t('location.loadFailed')}
          action={{ label: t('common:retry'), onPress: () => void query.refetch() }}
        />
      )}
      {areas.length > 1 && (
        <Select
          label={t('location.area')}
          options={areas.map(({ code, name, city }) => ({
            value: code,
            label: t('location.areaOption', { name: name[language], city: city[language] }),
          }))}
          value={value.forecastArea ?? areas[0]?.code}
          onChange={(forecastArea) => onChange({ ...value, forecastArea })}
        />
      )}
    </>
  );
}
