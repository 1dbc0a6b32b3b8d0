import { POINT_ADDRESS_LENGTH, positionSchema, type Position } from '@pedalane/core';
import { useFormikContext } from 'formik';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '@/components/ui/AppButton';
import { spacing } from '@/constants/layout';
import { useReverseLookup } from '@/lib/hooks/useReverseLookup';
import { t } from '@/lib/i18n';

import { TextField } from './TextField';

/**
 * The Formik field `address`. With `isPrefilled` it follows the pin until the user types in it.
 * Otherwise the address at a moved pin is only suggested.
 */
export function AddressField({ isPrefilled }: { isPrefilled: boolean }): ReactNode {
  const { values, initialValues, dirty, setFieldValue, resetForm, errors, touched, submitCount } =
    useFormikContext<Partial<Position> & { address: string }>();
  const [followsPin, setFollowsPin] = useState(isPrefilled);
  const hasPinMoved = values.lat !== initialValues.lat || values.lng !== initialValues.lng;
  const position = positionSchema.safeParse(values).data ?? null;
  const lookup = useReverseLookup(followsPin || hasPinMoved ? position : null);
  const pinAddress = lookup.data ?? '';

  const fillAddress = useEffectEvent((address: string) => {
    if (address === values.address) return;
    // A prefilled address alone must not make the form ask before it closes.
    if (dirty) void setFieldValue('address', address);
    else resetForm({ values: { ...values, address }, errors, touched, submitCount });
  });

  useEffect(() => {
    if (followsPin) fillAddress(pinAddress);
  }, [followsPin, pinAddress]);

  return (
    <View>
      <TextField
        name="address"
        label={t('contributions.fields.address')}
        placeholder={t(
          lookup.isFetching ? 'contributions.address.loading' : 'contributions.address.placeholder',
        )}
        length={POINT_ADDRESS_LENGTH}
        autoCapitalize="words"
        onChangeText={() => setFollowsPin(false)}
      />
      {!followsPin && pinAddress !== '' && pinAddress !== values.address && (
        <AppButton
          variant="text"
          size="small"
          icon="map-marker-outline"
          label={t('contributions.address.useSuggestion', { address: pinAddress })}
          onPress={() => setFollowsPin(true)}
          style={styles.suggestion}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  suggestion: { alignSelf: 'flex-start', maxWidth: '100%', paddingHorizontal: spacing.xs },
});
