import type { Schemas } from '@tendero/api';
import { OptionList, SecondaryText, SegmentedControl, SelectField } from '@tendero/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TitledSheet } from '../../../components/TitledSheet';

interface AudiencePickerProps {
  cities: Schemas['CityAudience'][];
  /** Null means all customers. */
  city: string | null;
  onChange: (city: string | null) => void;
}

export const AudiencePicker = ({ cities, city, onChange }: AudiencePickerProps) => {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const options = cities.map((audience) => ({
    value: audience.city,
    label: audience.city,
    description: t('customers.count', { count: audience.recipient_count }),
  }));

  const handleCityChoice = (chosenCity: string | null) => {
    onChange(chosenCity);
    setIsSheetOpen(false);
  };

  return (
    <>
      <SegmentedControl
        value={city === null ? 'all' : 'city'}
        onChange={(audience) => (audience === 'all' ? onChange(null) : setIsSheetOpen(true))}
        options={[
          { value: 'all', label: t('promotions.allCustomers') },
          { value: 'city', label: t('promotions.oneCity') },
        ]}
      />
      {city !== null && (
        <SelectField
          icon="chevron-down"
          label={t('promotions.city')}
          value={city}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && (
        <TitledSheet title={t('promotions.city')} onClose={() => setIsSheetOpen(false)}>
          {options.length > 0 ? (
            <OptionList options={options} value={city} onChange={handleCityChoice} />
          ) : (
            <SecondaryText>{t('promotions.noCities')}</SecondaryText>
          )}
        </TitledSheet>
      )}
    </>
  );
};
