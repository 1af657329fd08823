import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FormTextField, SegmentedControl, spacing } from '@/design';

import { MAX_NAME_LENGTH } from '../name-schema';
import { COPY_MODES, MAX_COPY_COUNT, type CopyFields, type CopyValues } from './copy-schema';

const MAX_DIGIT_COUNT = 6;

export function CopyNameFields({ control }: { control: Control<CopyFields, unknown, CopyValues> }): ReactElement {
  const { t } = useTranslation();
  const { value: mode, onChange: setMode } = useController({ control, name: 'mode' }).field;

  return (
    <>
      <SegmentedControl
        options={COPY_MODES.map((value) => ({ value, label: t(`listings.copy.modes.${value}`) }))}
        value={mode}
        onChange={setMode}
      />
      {mode === 'single' && (
        <FormTextField
          control={control}
          name="name"
          label={t('listings.copy.name')}
          placeholder={t('listings.copy.namePlaceholder')}
          autoCapitalize="words"
          maxLength={MAX_NAME_LENGTH}
          hasCounter
        />
      )}
      {mode === 'range' && (
        <>
          <FormTextField
            control={control}
            name="prefix"
            label={t('listings.copy.prefix')}
            placeholder={t('listings.copy.prefixPlaceholder')}
            autoCapitalize="words"
            maxLength={MAX_NAME_LENGTH}
          />
          <View style={styles.range}>
            <View style={styles.bound}>
              <FormTextField
                control={control}
                name="first"
                label={t('listings.copy.first')}
                placeholder="101"
                inputMode="numeric"
                maxLength={MAX_DIGIT_COUNT}
              />
            </View>
            <View style={styles.bound}>
              <FormTextField
                control={control}
                name="last"
                label={t('listings.copy.last')}
                placeholder="130"
                inputMode="numeric"
                maxLength={MAX_DIGIT_COUNT}
              />
            </View>
          </View>
        </>
      )}
      {mode === 'list' && (
        <FormTextField
          control={control}
          name="list"
          label={t('listings.copy.list')}
          hint={t('listings.copy.listHint', { max: MAX_COPY_COUNT })}
          autoCapitalize="words"
          autoCorrect={false}
          multiline
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  range: { flexDirection: 'row', gap: spacing.md },
  bound: { flex: 1 },
});
