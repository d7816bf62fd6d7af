import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COMMON_STRINGS } from '@/constants/strings/common';
import { SPACING } from '@/constants/tokens';

import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

/** `label` is also the placeholder. */
export function SearchField(fieldProps: SearchFieldProps): ReactElement {
  const { label, value, onChangeText } = fieldProps;
  return (
    <TextField
      isLabelHidden
      placeholder={label}
      icon="search"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={
        value !== '' && (
          <View style={styles.clearButton}>
            <IconButton
              icon="close-circle"
              label={COMMON_STRINGS.clearSearch}
              variant="plain"
              color="textTertiary"
              onPress={() => onChangeText('')}
            />
          </View>
        )
      }
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  clearButton: { marginRight: -SPACING.md },
});
