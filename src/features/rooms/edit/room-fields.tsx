import type { ReactElement } from 'react';
import { Controller, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, FormTextField, SelectField, spacing } from '@/design';
import { MAX_NAME_LENGTH } from '@/features/listings/name-schema';
import type { Schemas } from '@/lib/api';

import { getRoomTypeOptions } from '../room-schema';

export interface RoomValues {
  name: string;
  type: Schemas['RoomType'];
  sortOrder: number;
}

interface RoomFieldsProps {
  control: Control<RoomValues>;
  roomCount: number;
  disabled: boolean;
}

export function RoomFields({ control, roomCount, disabled }: RoomFieldsProps): ReactElement {
  const { t } = useTranslation();
  const sortOrderOptions = Array.from({ length: roomCount }, (_, index) => ({
    value: String(index),
    label: t('rooms.form.positionValue', { position: index + 1, total: roomCount }),
  }));

  return (
    <Card>
      <FormTextField
        control={control}
        name="name"
        label={t('rooms.form.name')}
        maxLength={MAX_NAME_LENGTH}
        readOnly={disabled}
      />
      <View style={styles.row}>
        <View style={styles.type}>
          <Controller
            control={control}
            name="type"
            render={({ field }) => (
              <SelectField
                label={t('rooms.form.type')}
                options={getRoomTypeOptions(t)}
                value={field.value}
                onChange={field.onChange}
                disabled={disabled}
              />
            )}
          />
        </View>
        <View style={styles.sortOrder}>
          <Controller
            control={control}
            name="sortOrder"
            render={({ field }) => (
              <SelectField
                label={t('rooms.form.position')}
                options={sortOrderOptions}
                value={String(field.value)}
                onChange={(value) => field.onChange(Number(value))}
                disabled={disabled || roomCount === 1}
              />
            )}
          />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  type: { flexGrow: 3, minWidth: 150 },
  sortOrder: { flexGrow: 1, minWidth: 120 },
});
