import type { Schemas } from '@tendero/api';
import { Card, Icon, ListRow, OptionList, Row, SecondaryText, Text } from '@tendero/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TitledSheet } from '../../../components/TitledSheet';
import { joinDetails } from '../../../format/text';

type FieldName = keyof Schemas['ImportMapping'];

const FIELD_NAMES: FieldName[] = [
  'name',
  'sale_price',
  'cost_price',
  'stock',
  'category',
  'barcode',
  'variant',
  'low_stock_threshold',
  'active',
  'id',
];

interface ColumnMappingProps {
  preview: Schemas['ImportPreview'];
  onChange: (mapping: Schemas['ImportMappingChangeRequest']) => void;
}

export const ColumnMapping = ({ preview: { columns, mapping }, onChange }: ColumnMappingProps) => {
  const { t } = useTranslation();
  const [editedField, setEditedField] = useState<FieldName>();
  const options = [
    { value: null, label: t('import.noColumn') },
    ...columns.map((column) => ({
      value: column.index,
      label: joinDetails(column.letter, column.header),
      description: column.sample_values.join('; ') || t('import.emptyColumn'),
    })),
  ];

  const handleColumnChoice = (fieldName: FieldName, columnIndex: number | null) => {
    onChange({ [fieldName]: columnIndex });
    setEditedField(undefined);
  };

  return (
    <>
      <SecondaryText role="heading" weight="semibold">
        {t('import.columns')}
      </SecondaryText>
      <Card variant="rows">
        {FIELD_NAMES.map((fieldName, index) => (
          <ListRow
            key={fieldName}
            isCompact
            hasDivider={index > 0}
            onPress={() => setEditedField(fieldName)}
            title={
              <Row isSpread>
                <Text weight="medium">{t(`productFields.${fieldName}`)}</Text>
                <SecondaryText
                  color={mapping[fieldName] === null ? 'onSurfaceVariant' : 'primary'}
                  weight={mapping[fieldName] === null ? 'regular' : 'semibold'}
                  numberOfLines={1}
                >
                  {options.find((option) => option.value === mapping[fieldName])?.label}
                </SecondaryText>
              </Row>
            }
            trailing={<Icon name="chevron-down" size={20} color="outline" />}
          />
        ))}
      </Card>
      {editedField && (
        <TitledSheet
          title={t(`productFields.${editedField}`)}
          subtitle={t('import.columnQuestion')}
          onClose={() => setEditedField(undefined)}
        >
          <OptionList
            options={options}
            value={mapping[editedField]}
            onChange={(columnIndex) => handleColumnChoice(editedField, columnIndex)}
          />
        </TitledSheet>
      )}
    </>
  );
};
